import { currencySign, shownDigits } from '@roq/domain';
import { Text } from './Text';
import type { TextFieldProps } from './TextField';

/** What makes a `TextField` or a `FormField` take money. Read its text with `parseMoney`. */
export function moneyInput(currency: string): Partial<TextFieldProps> {
  return {
    mono: true,
    inputMode: shownDigits(currency) > 0 ? 'decimal' : 'numeric',
    selectTextOnFocus: true,
    leading: (
      <Text variant="number" tone="quiet">
        {currencySign(currency)}
      </Text>
    ),
  };
}
