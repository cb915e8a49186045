import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { haptics } from '@/device/haptics';
import { SwitchFace } from '@/device/SwitchFace';
import { space, useLargeText, type Tone } from '@/theme';
import { Icon, type Glyph } from './Icon';
import { Column } from './Layout';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface RowWordsProps {
  title: string;
  detail?: string;
  icon?: Glyph;
  tone?: Tone;
}

function RowWords({ title, detail, icon, tone }: RowWordsProps): ReactElement {
  const largeText = useLargeText();
  return (
    <>
      {icon && !largeText && <Icon glyph={icon} tone={tone ?? 'quiet'} />}
      <Column grow gap="none">
        <Text variant="strong" tone={tone} maxFontSizeMultiplier={1.7}>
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
    <Tappable onPress={() => onPress()} disabled={disabled} testID={testID} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View testID={testID} style={styles.row}>
      {content}
    </View>
  );
}

interface SwitchProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

function switchBehaviour(label: string, { value, onChange, disabled }: SwitchProps): TappableProps {
  return {
    role: 'switch',
    'aria-label': label,
    'aria-checked': value,
    disabled,
    onPress: () => {
      haptics.tap();
      onChange(!value);
    },
  };
}

/** A switch alone, with a thumb-sized target around it. */
export function Toggle({ label, ...state }: SwitchProps & { label: string }): ReactElement {
  return (
    <Tappable {...switchBehaviour(label, state)} style={styles.toggle}>
      <SwitchFace on={state.value} />
    </Tappable>
  );
}

/** A row that is one switch: a tap anywhere on it flips it. */
export function SwitchRow({
  title,
  detail,
  icon,
  ...state
}: SwitchProps & Omit<RowWordsProps, 'tone'>): ReactElement {
  return (
    <Tappable {...switchBehaviour(title, state)} style={styles.row}>
      <RowWords title={title} detail={detail} icon={icon} />
      <SwitchFace on={state.value} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  toggle: { justifyContent: 'center' },
});
