import { portionsOf } from '@roq/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { useMoney } from '@/api/store';
import { useCheckOutTable, type Checkout, type FloorTable } from '@/api/tables';
import { useSavedDraft } from '@/components/entry/savedDrafts';
import { Banner, Button, Row } from '@/components/ui';
import { haptics } from '@/device/haptics';
import { openNewRound } from './links';
import { heldUpWords } from './tableWords';

interface BillActionsProps {
  bill: FloorTable;
  onCheckedOut: (checkout: Checkout) => void;
}

export function BillActions({ bill, onCheckedOut }: BillActionsProps): ReactElement {
  const { money } = useMoney();
  const checkOut = useCheckOutTable();
  const [tried, setTried] = useState(false);
  const { table, rounds, cooking } = bill;
  const unsent = portionsOf(useSavedDraft(table.id)?.lines ?? []);
  const payable = rounds.length > 0 && cooking.length === 0;

  async function pay(): Promise<void> {
    setTried(true);
    checkOut.reset();
    if (!payable) return haptics.warning();
    const checkout = await checkOut.run(bill);
    if (checkout) onCheckedOut(checkout);
  }

  const serverRefusal = checkOut.error?.code === 'unreachable' ? null : checkOut.error?.message;
  const refusal = serverRefusal ?? (tried && cooking.length > 0 ? heldUpWords(cooking) : null);
  return (
    <>
      {refusal && rounds.length > 0 && (
        <Banner tone="late" icon={CircleAlert} title="Not checked out" detail={refusal} />
      )}
      <Row wrap>
        {rounds.length > 0 && (
          <Button
            large
            grow
            variant={payable ? 'primary' : 'outline'}
            label={`Check out · ${money(bill.totalCents)}`}
            loading={checkOut.pending}
            disabled={checkOut.disabled}
            onPress={pay}
          />
        )}
        <Button
          large
          grow
          variant={payable ? 'outline' : 'primary'}
          label={unsent > 0 ? `${unsent} unsent` : 'Add a round'}
          onPress={() => openNewRound(table.id)}
        />
      </Row>
    </>
  );
}
