import { orderHeading } from '@roq/domain';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import { useEffect, useRef, type ReactElement } from 'react';
import { useCancellations } from '@/api/orderWatch';
import { Button, Column, Icon, Row, Text, useSteady } from '@/components/ui';
import { forgetDepartures } from '@/state/departures';
import { makeStyles, space } from '@/theme';
import { sound } from './notifications';

/** Tells the kitchen to stop, and stays until someone here has seen it. */
export function CancellationBar(): ReactElement | null {
  const styles = useStyles();
  const cancelled = useSteady(useCancellations());
  const heard = useRef(0);

  useEffect(() => {
    if (cancelled.length > heard.current) sound('cancelled');
    heard.current = cancelled.length;
  }, [cancelled.length]);

  const [first] = cancelled;
  if (!first) return null;
  const one = cancelled.length === 1;
  const numbers = cancelled.map(({ number }) => `#${number}`).join(', ');
  const detail = one ? [orderHeading(first), first.cancelReason] : cancelled.map(orderHeading);
  return (
    <Row role="alert" testID="cancellations" style={styles.bar}>
      <Icon glyph={OctagonX} tone="late" />
      <Column grow gap="none">
        <Text variant="strong" tone="late" maxFontSizeMultiplier={1.3}>
          {`${numbers} cancelled. Stop cooking ${one ? 'it' : 'them'}.`}
        </Text>
        <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {detail.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <Button
        variant="danger"
        label="Got it"
        onPress={() => forgetDepartures(cancelled.map(({ id }) => id))}
      />
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { paddingHorizontal: space.lg, paddingVertical: space.sm, backgroundColor: colors.lateTint },
}));
