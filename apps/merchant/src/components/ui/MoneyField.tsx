import { currencyDigits, currencySign } from '@roq/domain';
import type { ReactElement } from 'react';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

/** What makes a `TextField` or a `FormField` take money. Read its text with `parseMoney`. */
export function moneyInput(currency: string): Partial<TextFieldProps> {
  return {
    mono: true,
    inputMode: currencyDigits(currency) > 0 ? 'decimal' : 'numeric',
    selectTextOnFocus: true,
    leading: (
      <Text variant="number" tone="quiet">
        {currencySign(currency)}
      </Text>
    ),
  };
}

export function MoneyField({
  currency,
  ...field
}: TextFieldProps & { currency: string }): ReactElement {
  return <TextField {...moneyInput(currency)} {...field} />;
}
