import { tableLabel, type Order, type Sitting } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import type { FloorTable, SeatedParty } from '@/api/floor';
import { useJoinParty, useMoveParty, useMoveRound } from '@/api/sittingActions';
import { useMoney } from '@/api/store';
import { TablePicker, toggled } from '@/components/tables/TablePicker';
import { Button, Choice, confirm, Row, Segments, Sheet, Text } from '@/components/ui';
import { roundName } from './BillRound';

const MODES = [
  { value: 'party', label: 'The party', hint: 'Pick a free table. The bill goes with them.' },
  { value: 'round', label: 'One round', hint: 'Pick the round, then the table that ordered it.' },
  {
    value: 'join',
    label: 'Join tables',
    hint: 'Pick more free tables for them, or a table in use to share one bill with its party.',
  },
] as const;

interface MoveSheetProps {
  sitting: Sitting;
  orders: Order[];
  onClose: () => void;
  /** The only round has gone, from a table where nobody was seated. */
  onEmptied: () => void;
}

export function MoveSheet({ sitting, orders, onClose, onEmptied }: MoveSheetProps): ReactElement {
  const { money } = useMoney();
  const move = useMoveParty();
  const join = useJoinParty();
  const moveRound = useMoveRound();
  const rounds = orders.filter(({ archivedAt, paid }) => !archivedAt && !paid);
  const [mode, setMode] = useState<(typeof MODES)[number]['value']>('party');
  const [roundId, setRoundId] = useState(rounds.at(-1)?.id);
  const [tableIds, setTableIds] = useState(sitting.tableIds);
  const { id } = sitting;
  const disabled = move.disabled || join.disabled || moveRound.disabled;

  async function finish(action: Promise<unknown>): Promise<void> {
    if (await action) onClose();
  }

  async function moveRoundTo(orderId: string, toTableId: string): Promise<void> {
    if (!(await moveRound.run({ id: orderId, toTableId }))) return;
    onClose();
    if (sitting.openedByOrder && orders.length === 1) onEmptied();
  }

  async function joinWith({ sitting: other, owedCents }: SeatedParty): Promise<void> {
    const agreed = await confirm({
      title: `Join with ${tableLabel(other.table)}?`,
      message: `The two parties get one bill, with that table's ${money(owedCents)} on it.`,
      confirmLabel: 'Join',
    });
    if (agreed) await finish(join.run({ id: other.id, intoSittingId: id }));
  }

  function pick({ table, party }: FloorTable): void {
    const own = party?.sitting.id === id;
    if (mode === 'join') {
      if (party && !own) void joinWith(party);
      else setTableIds(toggled(tableIds, table.id));
    } else if (own && (mode === 'round' || sitting.tableIds.length === 1)) onClose();
    else if (mode === 'party') void finish(move.run({ id, tableIds: [table.id] }));
    else if (roundId) void moveRoundTo(roundId, table.id);
  }

  return (
    <Sheet
      title="Move"
      basis={`${sitting.tableIds} ${sitting.endedAt}`}
      onClose={onClose}
      footer={
        mode === 'join' && (
          <Button
            large
            label="Seat them at these tables"
            disabled={disabled || tableIds.length === 0 || `${tableIds}` === `${sitting.tableIds}`}
            onPress={() => finish(move.run({ id, tableIds }))}
          />
        )
      }
    >
      <Segments
        label="What moves"
        options={MODES.filter(({ value }) => value !== 'round' || rounds.length > 0)}
        value={mode}
        onChange={setMode}
      />
      <Text tone="quiet">{MODES.find(({ value }) => value === mode)?.hint}</Text>
      {mode === 'round' && (
        <Row wrap role="radiogroup" aria-label="Round">
          {rounds.map((order) => (
            <Choice
              key={order.id}
              role="radio"
              label={`${roundName(order)}: ${order.lines[0]?.name}${order.lines.length > 1 ? '…' : ''}`}
              detail={money(order.totalCents)}
              selected={order.id === roundId}
              onPress={() => setRoundId(order.id)}
            />
          ))}
        </Row>
      )}
      <TablePicker
        sittingId={id}
        several={mode === 'join'}
        freeOnly={mode === 'party'}
        selectedIds={mode === 'join' ? tableIds : undefined}
        disabled={disabled}
        onPick={pick}
      />
    </Sheet>
  );
}
