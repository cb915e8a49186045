import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column, Icon, Row, Tappable, Text } from '@/components/ui';
import { makeStyles, radius, size } from '@/theme';
import { ERASE, keyRows } from './amountEntry';

const KEY_NAMES: Record<string, string> = { '.': 'Decimal point', [ERASE]: 'Erase' };
const SHORT_SCREEN = 720;

interface KeypadProps {
  currency: string;
  onKey: (key: string) => void;
  /** A long press on Erase. */
  onClear: () => void;
}

/** The keys are left out of the tab order: whoever has a Tab key types the digits themselves. */
export function Keypad({ currency, onKey, onClear }: KeypadProps): ReactElement {
  const styles = useStyles();
  const short = useWindowDimensions().height < SHORT_SCREEN;
  const gap = short ? 'xs' : 'sm';
  return (
    <Column role="group" aria-label="Keypad" gap={gap}>
      {keyRows(currency).map((keys) => (
        <Row key={keys[0]} gap={gap} align="stretch">
          {keys.map((key) => (
            <Tappable
              key={key}
              repeats
              aria-label={KEY_NAMES[key] ?? key}
              tabIndex={-1}
              onPress={() => onKey(key)}
              onLongPress={key === ERASE ? onClear : undefined}
              style={[styles.key, { minHeight: short ? size.control : size.mainAction }]}
            >
              {key === ERASE ? (
                <Icon glyph={Delete} size={24} />
              ) : (
                <Text variant="numberLarge" maxFontSizeMultiplier={1.5}>
                  {key}
                </Text>
              )}
            </Tappable>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
