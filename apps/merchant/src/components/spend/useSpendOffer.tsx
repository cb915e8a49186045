import type { Order } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { shownList } from '@/api/lists';
import { fetchPartyBill, type PartyBill } from '@/api/tables';
import { SpendSheet } from './SpendSheet';

interface SpendOffer {
  /** Opens the keypad on the party's bill. False when there is nothing to ask. */
  offer: (bill: PartyBill) => boolean;
  /** Makes that offer if this step checked out a table's last round. */
  afterStep: (order: Order) => Promise<void>;
  sheet: ReactElement | null;
}

/** A spend from before the last rounds would stand in for them too, and hide them from the day. */
function asksForSpend({ ticket, ticketBillCents }: PartyBill): boolean {
  return ticket !== null && (ticket.spendCents === null || ticket.spendCents < ticketBillCents);
}

/** Asks for a seated queue party's spend once its table has paid, from whichever screen. */
export function useSpendOffer(onClosed?: () => void): SpendOffer {
  const [paid, setPaid] = useState<PartyBill | null>(null);

  function offer(bill: PartyBill): boolean {
    const asks = asksForSpend(bill);
    if (asks) setPaid(bill);
    return asks;
  }

  async function afterStep({ id, tableId, ticketId, archivedAt }: Order): Promise<void> {
    const moreRounds = shownList('order')?.some(
      (other) => other.id !== id && other.tableId === tableId,
    );
    if (!archivedAt || !ticketId || moreRounds) return;
    // If this fails, the Queue tab still counts the party among those with no spend.
    await fetchPartyBill(ticketId).then(offer, () => undefined);
  }

  const sheet = paid?.ticket ? (
    <SpendSheet
      ticketId={paid.ticket.id}
      initialCents={paid.ticketBillCents || undefined}
      onClose={() => {
        setPaid(null);
        onClosed?.();
      }}
    />
  ) : null;
  return { offer, afterStep, sheet };
}
