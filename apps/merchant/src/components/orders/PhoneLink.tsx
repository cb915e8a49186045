import { plainText } from '@roq/domain';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Icon, Tappable, Text } from '@/components/ui';
import { toast } from '@/lib/toast';
import { space } from '@/theme';

function call(number: string): void {
  // What follows the number, such as "ext. 4", must not be dialled as part of it.
  const [digits = ''] = /\+?\d[\d\s().\-/]*/.exec(plainText(number)) ?? [];
  Linking.openURL(`tel:${digits.replace(/[^\d+]/g, '')}`).catch(() =>
    toast.error('This device cannot make calls'),
  );
}

export function PhoneLink({ number }: { number: string }): ReactElement {
  return (
    <Tappable aria-label={`Call ${number}`} onPress={() => call(number)} style={styles.link}>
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
