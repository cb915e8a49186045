import { waitOfNewParty, sizeBands } from '@roq/domain';
import { useDeferredValue, type ReactElement } from 'react';
import { useStand } from '@/api/room';
import { Row, Text } from '@/components/ui';
import { makeStyles, radius, space } from '@/theme';
import { waitWords } from './ticketWords';

/** What a party of each size would be told now. */
export function WaitsNow({ titled }: { titled?: boolean }): ReactElement | null {
  const styles = useStyles();
  // A long line takes a while to play forward, and the tap that moved it must not wait for that.
  const { room, forecast, parties, now } = useDeferredValue(useStand());
  const bands = sizeBands(room?.tables ?? []);
  if (bands.length === 0) return null;
  return (
    <Row wrap gap="xs" role="group" aria-label="Wait now" style={styles.waits}>
      {titled && (
        <Text variant="eyebrow" tone="quiet" style={styles.title}>
          Wait now
        </Text>
      )}
      {bands.map(({ from, to }) => (
        <Row key={to} justify="center" style={[styles.band, !titled && styles.shared]}>
          <Text variant="label" maxFontSizeMultiplier={1.3}>
            {from === to ? to : `${from}–${to}`}
          </Text>
          <Text variant="numberSmall" tone="accent" maxFontSizeMultiplier={1.3}>
            {waitWords(waitOfNewParty(forecast, parties, to, now))}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  waits: { flexShrink: 1 },
  title: { marginHorizontal: space.xs },
  band: {
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  shared: { flexGrow: 1 },
}));
