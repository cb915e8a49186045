import {
  createContext,
  use,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { admitTap, controls, type Control } from '@/lib/tapGuard';
import { size } from '@/theme';

/** Tells whether a finger can get at the controls inside. Screens and sheets provide it. */
export const InReach = createContext<() => boolean>(() => true);
/** The record that the controls inside act on. A list provides it, since it reuses its rows. */
export const TapSubject = createContext('');
/** Disables every control inside. */
export const Locked = createContext(false);

export interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** Each of several quick taps counts, as on a key or a stepper. */
  repeats?: boolean;
  /** What a tap does: by default, the label. A tap just after it has changed is ignored. */
  meaning?: string;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
  disabledStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/**
 * Any surface that answers a tap: a button by default, thumb-sized, and dimmed while held. It
 * ignores the second half of a double tap, and a tap that comes just after it appeared or moved.
 */
export function Tappable({
  repeats = false,
  meaning: given,
  style,
  pressedStyle,
  disabledStyle,
  onPress,
  ...rest
}: TappableProps): ReactElement {
  const inReach = use(InReach);
  const disabled = use(Locked) || rest.disabled;
  const meaning = `${use(TapSubject)} ${given ?? (repeats || rest['aria-label'])}`;
  const view = useRef<View>(null);
  const self = useRef<Control>({ look: () => undefined });

  useLayoutEffect(() => {
    const control = self.current;
    control.look = () => {
      const box = inReach() && view.current?.getBoundingClientRect();
      return box ? { meaning, x: box.x + box.width / 2, y: box.y + box.height / 2 } : undefined;
    };
    controls.add(control);
    return () => void controls.delete(control);
  }, [inReach, meaning]);

  function press(event: GestureResponderEvent): void {
    const { pageX: x, pageY: y } = event.nativeEvent;
    // A keyboard or a screen reader names its target, and gives no point that could miss it.
    const aimed = x > 0 || y > 0;
    if (!aimed || admitTap({ control: self.current, x, y }, repeats)) onPress?.(event);
    else event.preventDefault();
  }

  return (
    <Pressable
      role="button"
      {...rest}
      ref={view}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && (pressedStyle ?? styles.pressed),
        disabled && (disabledStyle ?? styles.disabled),
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.5 },
});
