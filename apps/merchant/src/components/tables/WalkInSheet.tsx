import { countOf, tableLabel, type OccupiedChoice as Occupied, type Table } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { useFloor } from '@/api/floor';
import { useSeatWalkIns } from '@/api/sittingActions';
import { isUnanswered } from '@/api/useAction';
import { PartySizePicker } from '@/components/queue/PartySizePicker';
import { Button, Field, Sheet } from '@/components/ui';
import { haptics } from '@/device/haptics';
import { toast } from '@/lib/toast';
import { OccupiedChoice } from './OccupiedChoice';
import { TablePicker, toggled } from './TablePicker';

interface WalkInSheetProps {
  /** Starts with this one picked. */
  table?: Table;
  onClose: () => void;
}

/** Seats guests who have no queue number and no booking. */
export function WalkInSheet({ table: first, onClose }: WalkInSheetProps): ReactElement {
  const seat = useSeatWalkIns();
  const floor = useFloor().data ?? [];
  const [guests, setGuests] = useState(2);
  const [tableIds, setTableIds] = useState(first ? [first.id] : []);
  const [taken, setTaken] = useState<Table>();
  const chosen = floor.filter(({ table }) => tableIds.includes(table.id));

  async function send(occupied?: Occupied): Promise<void> {
    setTaken(undefined);
    const sitting = await seat.run({ tableIds, guests, occupied });
    if (!sitting) return;
    haptics.success();
    toast.success(`${countOf(guests, 'guest')} seated at ${tableLabel(sitting.table)}`);
    onClose();
  }

  function askOrSend(): void {
    // After a lost answer the table is taken by these same guests, and the same request goes again.
    const inUse = !isUnanswered(seat.error) && chosen.find(({ party }) => party);
    if (inUse) setTaken(inUse.table);
    else void send();
  }

  const names = chosen.map(({ table }) => table.name).join('+');
  return (
    <Sheet
      title="Seat guests"
      onClose={onClose}
      footer={
        <Button
          large
          label={names ? `Seat at ${names}` : 'Pick a table'}
          loading={seat.pending}
          disabled={seat.disabled || !names}
          onPress={askOrSend}
        />
      }
    >
      <PartySizePicker label="Guests" value={guests} onChange={setGuests} />
      <Field label="Table" hint="A large party can take several.">
        <TablePicker
          several
          selectedIds={tableIds}
          onPick={({ table }) => setTableIds(toggled(tableIds, table.id))}
        />
      </Field>
      {taken && (
        <OccupiedChoice table={taken} onChoose={send} onClose={() => setTaken(undefined)} />
      )}
    </Sheet>
  );
}
