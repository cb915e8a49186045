import { tableLabel, type QueueTicket, type SeatingFields } from '@roq/domain';
import {
  useCallAgain,
  useCallNext,
  useMoveTicket,
  useTicketLabel,
  useUndoTicket,
  type TicketMove,
} from '@/api/tickets';
import { haptics } from '@/device/haptics';
import { toast } from '@/lib/toast';

type Step<More = never> = (ticket: QueueTicket, more?: More) => Promise<boolean>;

export interface TicketActions {
  /** With tables, they are held for the party. */
  call: Step<SeatingFields>;
  /** Given the party that the button named, and the most guests that fit. */
  callNext: Step<number>;
  callAgain: Step;
  skip: Step<TicketMove['skipReason']>;
  restore: Step;
  serve: Step<SeatingFields>;
  undo: Step;
  /** Offline, or one of these is under way. */
  disabled: boolean;
}

function standingWords({ state, skipReason, table }: QueueTicket): string {
  if (state === 'served') return table ? `seated at ${tableLabel(table)}` : 'served';
  if (state === 'skipped') return skipReason === 'left' ? 'left the line' : 'skipped';
  return state === 'called' ? 'called' : 'is back in line';
}

/** Each step resolves to whether it went through. A refusal has been shown by then. */
export function useTicketActions(): TicketActions {
  const move = useMoveTicket();
  const next = useCallNext();
  const again = useCallAgain();
  const back = useUndoTicket();
  const labelOf = useTicketLabel();

  async function announce(
    request: Promise<QueueTicket | undefined>,
    { words, takeBack }: { words?: string; takeBack?: Step },
  ): Promise<boolean> {
    const ticket = await request;
    if (!ticket) return false;
    haptics.success();
    toast.success(`No. ${labelOf(ticket)} ${words ?? standingWords(ticket)}`, {
      action: takeBack && { label: 'Undo', onPress: () => void takeBack(ticket) },
    });
    return true;
  }

  const undo: Step = (ticket) => announce(back.run(ticket), { words: 'is as it was' });
  const step = (ticket: QueueTicket, change: TicketMove): Promise<boolean> =>
    announce(move.run({ ticket, ...change }), { takeBack: undo });

  return {
    undo,
    call: (ticket, seating) => step(ticket, { next: 'called', ...seating }),
    callNext: ({ id, steps }, maxPartySize) =>
      announce(next.run({ shownId: id, shownSteps: steps.length, maxPartySize }), {
        takeBack: undo,
      }),
    callAgain: (ticket) => announce(again.run(ticket), { words: 'called again' }),
    skip: (ticket, skipReason) => step(ticket, { next: 'skipped', skipReason }),
    restore: (ticket) => step(ticket, { next: 'waiting' }),
    serve: (ticket, seating) => step(ticket, { next: 'served', ...seating }),
    disabled: move.disabled || next.disabled || again.disabled || back.disabled,
  };
}
