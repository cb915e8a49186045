import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useLargeText, type Tone } from '@/theme';
import { Icon, type Glyph } from './Icon';
import { Column } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface RowWordsProps {
  title: string;
  detail?: string;
  icon?: Glyph;
  tone?: Tone;
}

export function RowWords({ title, detail, icon, tone }: RowWordsProps): ReactElement {
  const largeText = useLargeText();
  return (
    <>
      {icon && !largeText && <Icon glyph={icon} tone={tone ?? 'quiet'} />}
      <Column grow gap="none" style={largeText && rowStyles.roomy}>
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" tone="quiet">
            {detail}
          </Text>
        ) : null}
      </Column>
    </>
  );
}

interface ListRowProps extends RowWordsProps {
  leading?: ReactNode;
  /** Takes the chevron's place. In a row with `onPress` it must not be a control. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  testID?: string;
}

export function ListRow({
  leading,
  trailing,
  onPress,
  disabled,
  testID,
  ...words
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <RowWords {...words} />
      {trailing ?? (onPress && <Icon glyph={ChevronRight} tone="quiet" size={18} />)}
    </>
  );
  return onPress ? (
    <Tappable onPress={() => onPress()} disabled={disabled} testID={testID} style={rowStyles.row}>
      {content}
    </Tappable>
  ) : (
    <View testID={testID} style={rowStyles.row}>
      {content}
    </View>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    flexWrap: 'wrap',
    columnGap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  // Whatever would leave the words less than this moves below them.
  roomy: { minWidth: '70%' },
});
