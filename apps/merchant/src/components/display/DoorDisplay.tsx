import { MINUTE, type DisplayBoard } from '@roq/domain';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import { useEffect, useRef, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { EmptyState, Loaded, Text } from '@/components/ui';
import { switchToNewBuild, useNewBuildReady } from '@/device/builds';
import { useScreenAwake } from '@/device/keepAwake';
import { speaker, useSoundBlocked } from '@/device/sound';
import { useDisplayBoard } from '@/api/displayBoard';
import { space, useColors } from '@/theme';
import { askToLeaveDisplay, HOLD_TO_LEAVE, leaveDisplay } from './handOver';
import { NumberBoard } from './NumberBoard';

/** Chimes for each call, a repeated one too, but not for those from before the screen opened. */
function useCallChime(board: DisplayBoard | undefined): void {
  const heard = useRef<Set<string>>(undefined);
  useEffect(() => {
    if (!board) return;
    const calls = board.called.map(({ number, calledAt }) => `${number} ${calledAt}`);
    const before = heard.current;
    if (before && calls.some((call) => !before.has(call))) speaker.play('chime');
    heard.current = new Set(calls);
  }, [board]);
}

/** A called party has had time to see its number by then. */
const QUIET_AFTER = 2 * MINUTE;

/** Nobody stands by to tap a notice, so a new version loads itself while no call is fresh. */
function useReloadWhenQuiet(board: DisplayBoard | undefined, online: boolean): void {
  const due = useNewBuildReady() && online;
  const latestCall = board?.called[0]?.calledAt;
  useEffect(() => {
    if (!due) return;
    const timer = setTimeout(switchToNewBuild, latestCall ? QUIET_AFTER : 0);
    return () => clearTimeout(timer);
  }, [due, latestCall]);
}

export function DoorDisplay({ token }: { token: string }): ReactElement {
  const board = useDisplayBoard(token);
  const revoked = board.error?.status === 401;
  const soundBlocked = useSoundBlocked();
  const { late } = useColors();
  const held = useRef(false);
  useScreenAwake('display', !revoked);
  useCallChime(board.data);
  useReloadWhenQuiet(board.data, board.isSuccess);

  if (revoked) {
    return (
      <EmptyState
        icon={MonitorOff}
        title="This display was revoked"
        message="The owner can add a new one under Queue, by tapping the code."
        action={{ label: 'Go to sign in', variant: 'outline', onPress: leaveDisplay }}
      />
    );
  }
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      delayLongPress={HOLD_TO_LEAVE}
      onLongPress={() => {
        held.current = true;
        void askToLeaveDisplay();
      }}
      // A browser would turn the lifted finger into a tap on the question that is now under it.
      onTouchEnd={(event) => {
        if (held.current) event.preventDefault();
        held.current = false;
      }}
      style={styles.screen}
    >
      {board.error && board.data && (
        <Text
          role="alert"
          variant="heading"
          tone="page"
          align="center"
          style={[styles.notice, { backgroundColor: late }]}
        >
          Offline – these numbers may be out of date
        </Text>
      )}
      <Loaded query={board}>{(data) => <NumberBoard board={data} />}</Loaded>
      {soundBlocked && (
        <Text variant="caption" tone="quiet" align="center" style={styles.notice}>
          The chime is off. Tap the screen once to turn it on.
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, cursor: 'auto', userSelect: 'none' },
  notice: { padding: space.sm },
});
