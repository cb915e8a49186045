import { centsEach, countOf, isUnusualSpend, parseMoney, type QueueTicket } from '@roq/domain';
import { useState } from 'react';
import { useUsualSpend } from '@/api/reports';
import { useMoney } from '@/api/store';
import { useSetSpend } from '@/api/tickets';
import { confirm } from '@/components/ui';
import { haptics } from '@/device/haptics';
import { entryOf, type AmountEntry } from './amountEntry';

/** Why the last save did not go through. What was typed stays as it is. */
export type Setback = { kind: 'conflict'; theirs: QueueTicket } | { kind: 'failure'; why: string };

export interface SpendEntry {
  entry: AmountEntry;
  setEntry: (entry: AmountEntry) => void;
  /** Null for no amount, and undefined for text that cannot be read, with `problem` saying why. */
  cents: number | null | undefined;
  problem: string | undefined;
  /** The amount that a save would replace. */
  recorded: number | null;
  /** Closing would lose something that the user typed. */
  dirty: boolean;
  setback: Setback | null;
  canSave: boolean;
  saving: boolean;
  save: () => Promise<void>;
}

export function useSpendEntry(
  ticket: QueueTicket,
  onSaved: (cents: number | null) => void,
): SpendEntry {
  const { currency, money } = useMoney();
  const usual = useUsualSpend();
  // Not the ticket's live amount: only one that this user has been shown may be replaced.
  const [recorded, setRecorded] = useState(ticket.spendCents);
  const [entry, setEntry] = useState(() => entryOf(recorded, currency));
  const [vouchedFor, vouchFor] = useState<number | null>(null);
  const [setback, setSetback] = useState<Setback | null>(null);

  // A reset, not a new key, so that the sheet stays in place from one party to the next.
  const [ticketId, setTicketId] = useState(ticket.id);
  if (ticketId !== ticket.id) {
    setTicketId(ticket.id);
    setRecorded(ticket.spendCents);
    setEntry(entryOf(ticket.spendCents, currency));
    vouchFor(null);
    setSetback(null);
  }

  const parsed = parseMoney(entry.text, currency);
  const cents = parsed.ok ? parsed.cents : undefined;

  const setSpend = useSetSpend((error) => {
    const theirs = error.details?.current as QueueTicket | undefined;
    if (!theirs) setSetback({ kind: 'failure', why: error.message });
    else {
      setRecorded(theirs.spendCents);
      setSetback({ kind: 'conflict', theirs });
    }
    return true;
  });

  async function isMeant(amount: number): Promise<boolean> {
    const { partySize } = ticket;
    if (entry.offered || amount === vouchedFor || !isUnusualSpend(amount, partySize, usual)) {
      return true;
    }
    haptics.warning();
    const agreed = await confirm({
      title: `${money(amount)} for ${countOf(partySize, 'guest')}?`,
      message: `That is ${money(centsEach(amount, partySize) ?? 0)} a guest, where about ${money(usual ?? 0)} is usual.`,
      confirmLabel: 'Save it',
      cancelLabel: 'Change it',
    });
    if (agreed) vouchFor(amount);
    return agreed;
  }

  const canSave = cents !== undefined && cents !== recorded && !setSpend.disabled;

  async function save(): Promise<void> {
    if (!canSave || (cents !== null && !(await isMeant(cents)))) return;
    const change = { id: ticket.id, spendCents: cents, expectedSpendCents: recorded };
    if (await setSpend.run(change)) onSaved(cents);
  }

  return {
    entry,
    // What is on its way to the server is what the screen goes on showing.
    setEntry: (next) => setSpend.pending || setEntry(next),
    cents,
    problem: parsed.ok ? undefined : parsed.message,
    recorded,
    dirty: entry.text !== '' && !entry.offered && cents !== recorded,
    setback,
    canSave,
    saving: setSpend.pending,
    save,
  };
}
