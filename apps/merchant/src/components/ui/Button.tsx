import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton, IconButton as PaperIconButton } from 'react-native-paper';
import { radius, size, space, typeScale, useColors, type Tone } from '@/theme';
import type { Glyph } from './Icon';
import { useLasting } from './useLasting';

const variants = {
  primary: { mode: 'contained', tone: 'onAccent' },
  outline: { mode: 'outlined', tone: 'text' },
  danger: { mode: 'outlined', tone: 'late' },
  text: { mode: 'text', tone: 'accent' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `primary` is amber, so keep it for what needs a hand now. */
  variant?: keyof typeof variants;
  /** The main action of a screen or a sheet. */
  large?: boolean;
  icon?: Glyph;
  disabled?: boolean;
  /** Ignores taps, and shows a spinner if it lasts. */
  loading?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  variant = 'primary',
  large,
  icon: Drawing,
  disabled,
  loading,
  grow,
  style,
  onPress,
  ...rest
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { mode, tone } = variants[variant];
  const inactive = disabled || loading;
  const spinning = useLasting(loading ?? false);
  const borders = mode === 'contained' ? 0 : 2;
  return (
    <PaperButton
      {...rest}
      mode={mode}
      onPress={() => onPress()}
      disabled={inactive}
      loading={spinning}
      icon={Drawing && (({ color }) => <Drawing color={color} size={18} />)}
      buttonColor={variant === 'primary' ? colors.accentFill : undefined}
      textColor={colors[tone]}
      // Its label cannot wrap.
      maxFontSizeMultiplier={1.6}
      style={[
        styles.button,
        variant === 'danger' && !inactive && { borderColor: colors.late },
        grow && styles.grow,
        style,
      ]}
      contentStyle={{ minHeight: (large ? size.mainAction : size.control) - borders }}
      labelStyle={[
        styles.label,
        large && styles.largeLabel,
        (Drawing || spinning) && variant !== 'text' && styles.labelAfterIcon,
      ]}
    >
      {label}
    </PaperButton>
  );
}

interface IconButtonProps {
  icon: Glyph;
  /** Read aloud in place of the picture. */
  label: string;
  onPress: () => void;
  /** Without the round card behind it. */
  plain?: boolean;
  tone?: Tone;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon: Drawing,
  label,
  onPress,
  plain,
  tone = 'text',
  ...rest
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <PaperIconButton
      {...rest}
      accessibilityLabel={label}
      onPress={() => onPress()}
      icon={({ color }) => <Drawing color={color} size={20} strokeWidth={1.9} />}
      iconColor={colors[tone]}
      mode={plain ? undefined : 'outlined'}
      containerColor={plain ? undefined : colors.card}
      style={[styles.round, { borderColor: colors.hairline }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.md, maxWidth: '100%' },
  grow: { flexGrow: 1 },
  label: { ...typeScale.strong, marginHorizontal: space.md, flexShrink: 1 },
  largeLabel: { fontSize: 16 },
  labelAfterIcon: { marginLeft: space.xl },
  round: { width: size.target + 2, height: size.target + 2, borderRadius: radius.round, margin: 0 },
});
