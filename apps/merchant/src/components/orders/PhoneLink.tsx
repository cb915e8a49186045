import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Tappable, Text } from '@/components/ui';
import { dial } from '@/lib/dial';
import { space } from '@/theme';

export function PhoneLink({ number }: { number: string }): ReactElement {
  return (
    <Tappable aria-label={`Call ${number}`} onPress={() => dial(number)} style={styles.link}>
      <Icon glyph={Phone} tone="accent" size={18} />
      <Text grow variant="numberStrong" tone="accent">
        {number}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
