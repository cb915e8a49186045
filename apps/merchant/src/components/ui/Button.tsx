import { use, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { makeStyles, radius, size, space, useColors, type Tone } from '@/theme';
import { iconStyles, type Glyph } from './Icon';
import { Locked, Tappable } from './Tappable';
import { Text } from './Text';
import { useDelayedFlag } from './useDelayedFlag';

const TONES = { primary: 'onAccent', outline: 'text', danger: 'late', text: 'accent' } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `primary` is amber, so keep it for what needs a hand now. */
  variant?: keyof typeof TONES;
  /** The main action of a screen or a sheet. */
  large?: boolean;
  icon?: Glyph;
  disabled?: boolean;
  /** Ignores taps, and shows a spinner if it lasts. */
  loading?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
  /** Each of several quick taps counts. */
  repeats?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** Paper's own button keeps its label to one line, which would cut off large text. */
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
  const styles = useStyles();
  const inactive = use(Locked) || disabled || loading;
  const spinning = useDelayedFlag(loading ?? false);
  const color = inactive ? colors.outline : colors[TONES[variant]];
  return (
    <Tappable
      {...rest}
      meaning={`${label} ${rest.accessibilityLabel}`}
      onPress={() => onPress()}
      disabled={inactive}
      disabledStyle={[styles.inactive, variant === 'primary' && styles.inactiveFill]}
      style={[styles.button, styles[variant], large && styles.large, grow && styles.grow, style]}
    >
      {spinning && <ActivityIndicator size={18} color={color} />}
      {Drawing && !spinning && <Drawing color={color} size={18} style={iconStyles.whole} />}
      <Text
        variant="strong"
        tone={TONES[variant]}
        align={variant === 'text' ? undefined : 'center'}
        selectable={false}
        style={[styles.label, large && styles.largeLabel, inactive && styles.inactiveLabel]}
      >
        {label}
      </Text>
    </Tappable>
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
  /** Each of several quick taps counts. */
  repeats?: boolean;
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
  const styles = useStyles();
  return (
    <Tappable
      {...rest}
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.round, !plain && styles.disc]}
    >
      <Drawing color={colors[tone]} size={20} strokeWidth={1.9} />
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    minWidth: 64,
    maxWidth: '100%',
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  primary: { backgroundColor: colors.accentFill },
  outline: { borderWidth: 1, borderColor: colors.outline },
  danger: { borderWidth: 1, borderColor: colors.late },
  text: {},
  large: { minHeight: size.mainAction },
  inactive: { borderColor: colors.hairline },
  inactiveFill: { backgroundColor: colors.hairline },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 16 },
  inactiveLabel: { color: colors.outline },
  round: {
    width: size.target + 2,
    height: size.target + 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  disc: { borderWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
}));
