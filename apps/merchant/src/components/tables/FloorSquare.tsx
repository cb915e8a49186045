import { portionsOf, tableLabel } from '@roq/domain';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useMoney } from '@/api/store';
import type { FloorTable } from '@/api/tables';
import { useSavedDraft } from '@/components/entry/savedDrafts';
import { Card, Column, FittedNumber, Icon, Row, StateLabel, Text } from '@/components/ui';
import { makeStyles, space } from '@/theme';
import { openBill, openNewRound } from './links';
import { seatedWords, progressOf } from './tableWords';
import { TimeAtTable } from './TimeAtTable';

const EDGES = {
  accent: 'accentFill',
  good: 'good',
  progress: 'progress',
  quiet: 'outline',
} as const;

/** A free table leads straight to the menu, and an occupied one to its bill. */
export function FloorSquare({ bill, room }: { bill: FloorTable; room: number }): ReactElement {
  const styles = useStyles();
  const { money } = useMoney();
  const { table, party, rounds, occupiedSince } = bill;
  const draft = useSavedDraft(table.id);
  const unsent = portionsOf(draft?.lines ?? []);
  const progress = progressOf(bill);
  return (
    <Card
      testID={`table-${table.name}`}
      edge={occupiedSince ? EDGES[progress.tone] : undefined}
      onPress={() => (occupiedSince ? openBill : openNewRound)(table.id)}
      style={[styles.tile, !occupiedSince && styles.free]}
    >
      <Column gap="none">
        <Row wrap tight gap="xs" align="baseline" justify="space-between">
          <Text
            variant="heading"
            tone={occupiedSince ? 'text' : 'quiet'}
            numberOfLines={2}
            style={styles.name}
          >
            {tableLabel(table.name)}
          </Text>
          {occupiedSince && <TimeAtTable since={occupiedSince} />}
        </Row>
        {party && (
          <Text variant="caption" tone="quiet">
            {seatedWords(party)}
          </Text>
        )}
      </Column>
      <Column gap="xxs">
        {rounds.length > 0 && <FittedNumber room={room}>{money(bill.totalCents)}</FittedNumber>}
        <Row wrap gap="xs">
          {occupiedSince && <StateLabel {...progress} />}
          {unsent > 0 && (
            <StateLabel label={draft?.attempt ? 'Unconfirmed' : `${unsent} unsent`} tone="accent" />
          )}
          {!occupiedSince && unsent === 0 && (
            <>
              <Text tone="quiet" grow>
                Free
              </Text>
              <Icon glyph={Plus} tone="quiet" size={18} />
            </>
          )}
        </Row>
      </Column>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: {
    flex: 1,
    // Tall enough for a party and a bill, so that rows keep their height as tables fill.
    minHeight: 118,
    gap: 0,
    margin: space.xs,
    padding: space.md,
    justifyContent: 'space-between',
  },
  name: { flexShrink: 1, textAlign: 'left' },
  free: { backgroundColor: colors.page, borderColor: colors.outline, borderStyle: 'dashed' },
}));
