import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import type { NoticeTone, ToastOptions } from '@/lib/toast';
import { makeStyles, radius, size, space } from '@/theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { useBars } from './steadiness';
import { Tappable } from './Tappable';
import { Text } from './Text';

const glyphs = { success: CircleCheck, info: Info, error: CircleAlert };

function Notice({ type, text1, props, hide }: ToastConfigParams<ToastOptions>): ReactElement {
  const styles = useStyles();
  const { detail, action } = props;
  return (
    <Row role="alert" gap="md" style={styles.notice}>
      <Icon glyph={glyphs[type as NoticeTone]} tone="page" />
      <Column grow gap="none" style={styles.words}>
        <Text variant="strong" tone="page">
          {text1}
        </Text>
        {detail ? (
          <Text variant="caption" tone="page">
            {detail}
          </Text>
        ) : null}
      </Column>
      {action && (
        <Tappable
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <Text variant="strong" tone="page" style={styles.underlined}>
            {action.label}
          </Text>
        </Tappable>
      )}
    </Row>
  );
}

function render(params: ToastConfigParams<ToastOptions>): ReactElement | null {
  return params.isVisible ? <Notice {...params} /> : null;
}

const config = { success: render, info: render, error: render };

/** Over the header, so that a notice covers neither the alarm nor the action under the thumb. */
export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  const bars = useBars(({ height }) => height ?? 0);
  return <Toast config={config} topOffset={top + bars + space.xs} />;
}

const useStyles = makeStyles((colors) => ({
  notice: {
    width: '92%',
    maxWidth: size.panel,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.text,
    // A notice never holds up a tap on the header beneath it.
    pointerEvents: 'box-none',
  },
  words: { paddingVertical: space.md, pointerEvents: 'none' },
  action: { justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
}));
