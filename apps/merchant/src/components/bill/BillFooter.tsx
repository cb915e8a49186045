import type { ReactElement } from 'react';
import { useFreeTable } from '@/api/sittingActions';
import { useUnsentPortions } from '@/components/entry/savedDrafts';
import { openOrderEntry } from '@/components/tables/links';
import { Button, Row } from '@/components/ui';
import { useLargeText } from '@/theme';
import type { BillDesk } from './BillWorkspace';
import { CheckoutBar } from './CheckoutBar';

/** Opens the menu for this party, or for the order that has no table. */
export function addDishes({ sitting, bill, choose }: BillDesk, offMenu?: '1'): void {
  if (sitting) openOrderEntry({ sittingId: sitting.id, offMenu });
  else if (bill?.orderId) openOrderEntry({ addTo: bill.orderId, offMenu });
  // What is added may start another bill, which is then the one to show.
  choose();
}

export function BillFooter({ desk }: { desk: BillDesk }): ReactElement | null {
  const { sitting, bill, bills, leave } = desk;
  const free = useFreeTable();
  const unsent = useUnsentPortions({ sittingId: sitting?.id ?? null, tableId: null });
  const largeText = useLargeText();
  const owing = bill?.state === 'open';
  const add = (
    <Button
      large
      grow={!owing || largeText}
      variant={owing ? 'outline' : 'primary'}
      label={sitting ? (unsent > 0 ? `${unsent} unsent` : 'Add a round') : 'Add a dish'}
      onPress={() => addDishes(desk)}
    />
  );

  if (owing) return <CheckoutBar key={bill.id} bill={bill} desk={desk} beside={add} />;
  if (sitting?.endedAt !== null) return null;
  return (
    <Row wrap>
      {sitting.tableIds.length > 0 && bills.every(({ state }) => state !== 'open') && (
        <Button
          large
          grow
          variant="outline"
          label="Free table"
          disabled={free.disabled}
          onPress={async () => (await free.run({ id: sitting.id })) && leave()}
        />
      )}
      {add}
    </Row>
  );
}
