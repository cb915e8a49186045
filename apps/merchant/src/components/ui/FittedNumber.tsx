import type { ReactElement } from 'react';
import { monoSizeToFit, typeScale } from '@/theme';
import { Text, type TextProps } from './Text';

/** Inside a card, on a narrow phone. */
const CARD_ROOM = 280;

interface FittedNumberProps extends Pick<TextProps, 'testID'> {
  variant?: 'numberStrong' | 'numberLarge' | 'total' | 'figure' | 'hero';
  /** The width that it has. */
  room?: number;
  children: string;
}

/** An amount broken over two lines is misread, so this one is only as large as fits on one. */
export function FittedNumber({
  variant = 'numberLarge',
  room = CARD_ROOM,
  children,
  testID,
}: FittedNumberProps): ReactElement {
  const usual = typeScale[variant].fontSize;
  const largest = monoSizeToFit(children.length, room, 2 * usual);
  return (
    <Text
      testID={testID}
      variant={variant}
      maxFontSizeMultiplier={Math.max(1, largest / usual)}
      style={largest < usual && { fontSize: largest }}
    >
      {children}
    </Text>
  );
}
