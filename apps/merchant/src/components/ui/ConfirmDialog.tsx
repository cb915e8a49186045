import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { radius, size, space } from '@/theme';
import { Button } from './Button';
import { Card } from './Card';
import { useOpenQuestion } from './confirm';
import { Row } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** Shows the question that `confirm` is waiting on. Mounted once, at the root. */
export function ConfirmDialog(): ReactElement | null {
  const question = useOpenQuestion();
  const { height } = useWindowDimensions();
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive, answer } = question;
  const decline = (): void => answer(false);
  return (
    <Overlay label={title} onDismiss={decline}>
      <Card style={styles.dialog}>
        <ScrollView style={{ maxHeight: height / 2 }} contentContainerStyle={styles.words}>
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          {message ? <Text tone="quiet">{message}</Text> : null}
        </ScrollView>
        <Row wrap style={styles.actions}>
          <Button grow variant="outline" label={cancelLabel} onPress={decline} />
          <Button
            grow
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => answer(true)}
          />
        </Row>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: size.panel,
    padding: space.xl,
    gap: space.md,
    borderRadius: radius.xl,
  },
  words: { gap: space.md },
  actions: { marginTop: space.sm },
});
