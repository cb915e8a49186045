import {
  jointName,
  countOf,
  holderOf,
  seatsOfAll,
  tableLabel,
  type SeatingFields,
  type Table,
} from '@roq/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTables } from '@/api/lists';
import { useStand } from '@/api/room';
import { useTicketLabel } from '@/api/tickets';
import { OccupiedChoice } from '@/components/tables/OccupiedChoice';
import { TablePicker, toggled } from '@/components/tables/TablePicker';
import { Button, Choice, confirm, Row, Sheet, Text } from '@/components/ui';
import { toast } from '@/lib/toast';

interface ChooseTablesSheetProps {
  title: string;
  /** A ticket or a reservation. What is kept for it counts as free. */
  party: { id: string; partySize: number };
  /** A call needs tables that are free; a seating may join a party or replace it. */
  purpose: 'call' | 'seat';
  disabled: boolean;
  /** Under the main action. */
  footer?: ReactNode;
  onChoose: (seating: SeatingFields) => unknown;
  onClose: () => void;
}

/** One tap for a table that fits. One that is too small waits for another, or for "anyway". */
export function ChooseTablesSheet(props: ChooseTablesSheetProps): ReactElement {
  const { title, party, purpose, disabled, footer, onChoose, onClose } = props;
  const { parties } = useStand();
  const labelOf = useTicketLabel();
  const tables = useTables().data ?? [];
  const [pickedIds, setPickedIds] = useState<string[]>();
  const [taken, setTaken] = useState<{ table: Table; tableIds: string[] }>();
  const picked = tables.filter(({ id }) => pickedIds?.includes(id));
  const seats = seatsOfAll(picked);
  const short = picked.length > 0 && seats < party.partySize;

  async function choose(chosen: Table[]): Promise<unknown> {
    const tableIds = chosen.map(({ id }) => id);
    const others = parties.called.filter(({ id }) => id !== party.id);
    for (const table of chosen) {
      const holder = holderOf(table.id, others);
      if (!holder) continue;
      const held = `${tableLabel(table.name)} is held for No. ${labelOf(holder)}`;
      if (purpose === 'call') return toast.error(held, { detail: 'Choose another table.' });
      const message = 'That party keeps its call, and will need another table.';
      const question = { message, confirmLabel: 'Take it', cancelLabel: 'Pick another' };
      if (!(await confirm({ title: held, ...question }))) return;
    }
    const table = chosen.find(({ sittingId }) => sittingId);
    if (table && purpose === 'seat') return setTaken({ table, tableIds });
    const insisted = tableIds.some((id) => holderOf(id, others));
    return onChoose({ tableIds, occupied: insisted ? 'set_aside' : undefined });
  }

  function pick(table: Table): void {
    if (!pickedIds && seatsOfAll([table]) >= party.partySize) void choose([table]);
    else setPickedIds(toggled(pickedIds ?? [], table.id));
  }

  if (taken) {
    return (
      <OccupiedChoice
        table={taken.table}
        onChoose={(occupied) => onChoose({ tableIds: taken.tableIds, occupied })}
        onClose={() => setTaken(undefined)}
      />
    );
  }
  const verb = purpose === 'call' ? 'Call for' : 'Seat at';
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          {short && (
            <Text variant="label" tone="late" aria-live="polite">
              {`Only ${countOf(seats, 'seat')} for ${party.partySize} guests. Add another table?`}
            </Text>
          )}
          {picked.length > 0 && (
            <Button
              large
              variant={short ? 'outline' : 'primary'}
              label={`${verb} ${jointName(picked)}${short ? ' anyway' : ''}`}
              disabled={disabled}
              onPress={() => choose(picked)}
            />
          )}
          {picked.length === 0 && footer}
        </>
      }
    >
      <Row wrap justify="space-between">
        <Text tone="quiet">{countOf(party.partySize, 'guest')}</Text>
        <Choice
          label="Several tables"
          selected={pickedIds !== undefined}
          onPress={() => setPickedIds(pickedIds ? undefined : [])}
        />
      </Row>
      <TablePicker
        several={pickedIds !== undefined}
        selectedIds={pickedIds}
        freeOnly={purpose === 'call'}
        disabled={disabled}
        partyId={party.id}
        onPick={({ table }) => pick(table)}
      />
    </Sheet>
  );
}
