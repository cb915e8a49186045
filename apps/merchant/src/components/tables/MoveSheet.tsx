import { tableLabel, type Table } from '@roq/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useMoveParty, type FloorTable } from '@/api/tables';
import { moveDraft } from '@/components/entry/savedDrafts';
import { Sheet, Text } from '@/components/ui';
import { toast } from '@/lib/toast';
import { TablePicker } from './TablePicker';

export function MoveSheet({ table, onClose }: { table: Table; onClose: () => void }): ReactElement {
  const move = useMoveParty(table.id);

  async function moveTo({ table: { id, name } }: FloorTable): Promise<void> {
    if (!(await move.run(id))) return;
    moveDraft(table.id, id);
    toast.success(`Moved to ${tableLabel(name)}`);
    onClose();
    router.setParams({ id });
  }

  return (
    <Sheet title="Move the party" onClose={onClose}>
      <Text tone="quiet">Pick a free table. The rounds and the bill go with them.</Text>
      <TablePicker freeOnly selectedId={move.sending} disabled={move.disabled} onPick={moveTo} />
    </Sheet>
  );
}
