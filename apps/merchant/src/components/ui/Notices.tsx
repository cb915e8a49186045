import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useId, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';
import { dismissNotice, useNotices, type Notice } from '@/lib/toast';
import { makeStyles, radius, size, space } from '@/theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Locked, Tappable } from './Tappable';
import { Text } from './Text';

const glyphs = { success: CircleCheck, info: Info, error: CircleAlert };
const LARGEST_TEXT = 1.4;

function NoticeRow({ notice }: { notice: Notice }): ReactElement {
  const styles = useStyles();
  const { tone, message, detail, action } = notice;
  return (
    <Row role="alert" gap="md" style={styles.notice}>
      <Icon glyph={glyphs[tone]} tone="page" />
      <Column grow gap="none" style={styles.words}>
        <Text variant="strong" tone="page" maxFontSizeMultiplier={LARGEST_TEXT}>
          {message}
        </Text>
        {detail ? (
          <Text variant="caption" tone="page" maxFontSizeMultiplier={LARGEST_TEXT}>
            {detail}
          </Text>
        ) : null}
      </Column>
      {action && (
        <Tappable
          style={styles.action}
          onPress={() => {
            dismissNotice(notice);
            action.onPress();
          }}
        >
          <Text
            variant="strong"
            tone="page"
            maxFontSizeMultiplier={LARGEST_TEXT}
            style={styles.underlined}
          >
            {action.label}
          </Text>
        </Tappable>
      )}
    </Row>
  );
}

const actionLast = (a: Notice, b: Notice): number => Number(!b.action) - Number(!a.action);

/** The library floats a toast and lets it be swiped away. This keeps its room free beneath it. */
function ShownNotices({ notices }: { notices: Notice[] }): ReactElement {
  const styles = useStyles();
  const [height, setHeight] = useState(size.control + space.sm);
  useEffect(() => Toast.show({ type: 'notices' }), []);
  const rows = (
    <Column
      gap="xs"
      style={styles.rows}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {[...notices].sort(actionLast).map((notice) => (
        <NoticeRow key={notice.id} notice={notice} />
      ))}
    </Column>
  );
  return (
    <View style={[styles.room, { height }]}>
      <Locked value={false}>
        <Toast
          config={{ notices: () => rows }}
          autoHide={false}
          topOffset={0}
          onHide={() => useNotices.getState().forEach(dismissNotice)}
        />
      </Locked>
    </View>
  );
}

const useSlots = create<string[]>(() => []);

/**
 * Gives notices room of their own, so that they cover no control. The newest slot shows them, and
 * the `fallback` does when there is no other.
 */
export function NoticeSlot({ fallback }: { fallback?: boolean }): ReactElement | null {
  const id = useId();
  const mine = useSlots((slots) => (fallback ? slots.length === 0 : slots.at(-1) === id));
  const notices = useNotices();
  useEffect(() => {
    if (fallback) return;
    useSlots.setState((slots) => [...slots, id], true);
    return () => useSlots.setState((slots) => slots.filter((other) => other !== id), true);
  }, [id, fallback]);
  return mine && notices.length > 0 ? <ShownNotices notices={notices} /> : null;
}

const useStyles = makeStyles((colors) => ({
  room: { overflow: 'hidden' },
  rows: {
    width: '100%',
    maxWidth: size.column,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  notice: {
    minHeight: size.control,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.text,
  },
  words: { paddingVertical: space.sm },
  action: { justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
}));
