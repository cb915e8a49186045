import { tableLabel, type QueueTicket, type Table } from '@roq/domain';
import { useCallAgain, useMoveTicket } from '@/api/tickets';
import { haptics } from '@/device/haptics';
import { toast } from '@/lib/toast';

type Step = (ticket: QueueTicket) => Promise<boolean>;

export interface TicketActions {
  call: Step;
  callAgain: Step;
  skip: Step;
  restore: Step;
  serve: (ticket: QueueTicket, table?: Table) => Promise<boolean>;
  /** Offline, or one of these is under way. */
  disabled: boolean;
}

/** Each step resolves to whether it went through. A refusal has been shown by then. */
export function useTicketActions(): TicketActions {
  const move = useMoveTicket();
  const again = useCallAgain();

  async function announce(
    request: Promise<QueueTicket | undefined>,
    words: string,
    undo?: Step,
  ): Promise<boolean> {
    const ticket = await request;
    if (!ticket) return false;
    haptics.success();
    toast.success(`No. ${ticket.number} ${words}`, {
      action: undo && { label: 'Undo', onPress: () => void undo(ticket) },
    });
    return true;
  }

  const restore: Step = (ticket) =>
    announce(move.run({ ticket, next: 'waiting' }), 'is back in line');

  return {
    restore,
    call: (ticket) => announce(move.run({ ticket, next: 'called' }), 'called'),
    callAgain: (ticket) => announce(again.run(ticket), 'called again'),
    skip: (ticket) => announce(move.run({ ticket, next: 'skipped' }), 'skipped', restore),
    serve: (ticket, table) =>
      announce(
        move.run({ ticket, next: 'served', tableId: table?.id }),
        table ? `served at ${tableLabel(table.name)}` : 'served',
      ),
    disabled: move.disabled || again.disabled,
  };
}
