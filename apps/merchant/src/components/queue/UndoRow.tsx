import { undoableStep, type QueueTicket } from '@roq/domain';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useCanStillUndo } from '@/api/time';
import { Button } from '@/components/ui';
import { useTicketActions } from './useTicketActions';

/** Takes back a ticket's last step, for as long as that is allowed. */
export function UndoRow({ ticket }: { ticket: QueueTicket }): ReactElement | null {
  const { undo, disabled } = useTicketActions();
  const step = undoableStep(ticket.steps);
  // A party with a spend has been served for good.
  if (!useCanStillUndo(step?.at) || ticket.spendCents !== null) return null;
  return (
    <Button
      variant="outline"
      icon={Undo2}
      label={`Undo “${step?.text}”`}
      disabled={disabled}
      onPress={() => undo(ticket)}
    />
  );
}
