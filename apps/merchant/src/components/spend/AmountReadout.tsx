import { amountText, currencySign } from '@roq/domain';
import { use, useEffect, type ReactElement, type RefObject } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { Row, Text } from '@/components/ui';
import { Raised } from '@/components/ui/Overlay';
import { MONO_ADVANCE, monoSizeToFit, size, space, typeScale, useColors } from '@/theme';
import type { AmountEntry } from './amountEntry';

/** What the narrowest phone leaves between a sheet's margins. */
const ROOM = 280;
const LARGEST = 48;

interface AmountReadoutProps {
  entry: AmountEntry;
  currency: string;
  invalid: boolean;
  onType: (text: string) => void;
  onSubmit: () => void;
  ref: RefObject<TextInput | null>;
}

/** A real input with the screen's keyboard turned off, so a hardware one and a paste still work. */
export function AmountReadout({
  entry: { text, offered },
  currency,
  invalid,
  onType,
  onSubmit,
  ref,
}: AmountReadoutProps): ReactElement {
  const colors = useColors();
  // `autoFocus` would act while the sheet waits out of sight.
  const raised = use(Raised);
  useEffect(() => (raised ? ref.current?.focus() : undefined), [raised, ref]);
  const placeholder = amountText(0, currency).replaceAll('0', '–');
  // A pasted amount may bring its own sign.
  const sign = /^[\d.,\s]*$/.test(text) ? currencySign(currency) : '';
  const length = (text || placeholder).length;
  const fontSize = Math.max(space.lg, monoSizeToFit(sign.length + length + 1, ROOM, LARGEST));
  const signSize = sign.length > 2 ? fontSize / 2 : fontSize;
  return (
    <Row gap="xxs" justify="center">
      <Text
        aria-hidden
        variant="figure"
        tone={text ? 'text' : 'quiet'}
        allowFontScaling={false}
        style={{ fontSize: signSize, lineHeight: size.mainAction }}
      >
        {sign}
      </Text>
      <TextInput
        ref={ref}
        aria-label={`Amount in ${currency}`}
        aria-invalid={invalid}
        autoComplete="off"
        autoCorrect={false}
        allowFontScaling={false}
        inputMode="none"
        showSoftInputOnFocus={false}
        submitBehavior="submit"
        blurOnSubmit={false}
        value={text}
        placeholder={placeholder}
        placeholderTextColor={colors.quiet}
        selection={offered ? { start: 0, end: text.length } : undefined}
        selectionColor={colors.accentFill}
        onChangeText={onType}
        onSubmitEditing={onSubmit}
        style={[
          styles.input,
          {
            fontSize,
            width: Math.min(ROOM, (length * MONO_ADVANCE + 0.2) * fontSize),
            color: invalid ? colors.late : colors.text,
          },
        ]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  input: {
    height: size.mainAction,
    padding: 0,
    fontFamily: typeScale.figure.fontFamily,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
