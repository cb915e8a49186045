import {
  amountText,
  billTotals,
  currencySign,
  parseMoney,
  type Bill,
  type Discount,
} from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { useDiscountBill } from '@/api/billActions';
import { useMoney } from '@/api/store';
import { typedPercent } from '@/components/forms/typedNumbers';
import { ReasonSheet } from '@/components/orders/ReasonSheet';
import { Button, Choice, moneyInput, Row, TextField } from '@/components/ui';

const USUAL_PERCENTS = ['5', '10', '15', '20', '50'];

type Size = Omit<Discount, 'reason'>;

/** The discount's size, or what is wrong with the text. */
function readSize(typed: string, inMoney: boolean, bill: Bill, currency: string): Size | string {
  if (inMoney) {
    const parsed = parseMoney(typed, currency, bill.subtotalCents);
    if (!parsed.ok) return parsed.message;
    return parsed.cents ? { percent: null, cents: parsed.cents } : 'Enter an amount.';
  }
  const { data: percent, error } = typedPercent.safeParse(typed);
  return percent ? { percent, cents: null } : (error?.issues[0]?.message ?? 'Enter a percentage.');
}

export function ReductionSheet({
  bill,
  onClose,
}: {
  bill: Bill;
  onClose: () => void;
}): ReactElement {
  const { currency, money } = useMoney();
  const action = useDiscountBill();
  const { id, discount } = bill;
  const [inMoney, setInMoney] = useState(Boolean(discount?.cents));
  const [typed, setTyped] = useState(
    discount?.cents ? amountText(discount.cents, currency) : String(discount?.percent ?? 10),
  );
  const [tried, setTried] = useState(false);
  const size = readSize(typed, inMoney, bill, currency);
  const problem = typeof size === 'string' ? size : undefined;
  const after =
    typeof size !== 'string' &&
    billTotals({ ...bill, discount: { ...size, reason: '' } }, currency);

  async function give(reason: string): Promise<unknown> {
    if (typeof size === 'string') return setTried(true);
    const { percent, cents } = size;
    return action.run({ id, reason, percent: percent ?? undefined, cents: cents ?? undefined });
  }

  function enter(text: string, asMoney: boolean): void {
    setTyped(text);
    setInMoney(asMoney);
  }

  return (
    <ReasonSheet
      title="Discount"
      basis={JSON.stringify([bill.state, discount])}
      consequence={
        after
          ? `${money(after.discountCents)} comes off, and the total becomes ${money(after.totalCents)}.`
          : `The total is ${money(bill.totalCents)}.`
      }
      suggestions={['Regular', 'Long wait', 'Staff', 'Voucher']}
      harmless
      confirmLabel="Give the discount"
      onConfirm={give}
      onClose={onClose}
    >
      <Row wrap gap="xs" role="radiogroup" aria-label="Size">
        {USUAL_PERCENTS.map((percent) => (
          <Choice
            key={percent}
            grow
            role="radio"
            label={`${percent}%`}
            selected={!inMoney && typed === percent}
            onPress={() => enter(percent, false)}
          />
        ))}
        <Choice
          grow
          role="radio"
          label={currencySign(currency)}
          selected={inMoney}
          onPress={() => enter('', true)}
        />
      </Row>
      <TextField
        {...(inMoney ? moneyInput(currency) : { inputMode: 'decimal' })}
        mono
        selectTextOnFocus
        label={inMoney ? 'Amount off' : 'Percentage off'}
        value={typed}
        error={tried || typed !== '' ? problem : undefined}
        onChangeText={setTyped}
      />
      {discount && (
        <Button
          variant="outline"
          label="Take the discount off"
          disabled={action.disabled}
          onPress={async () => (await action.run({ id, percent: 0 })) && onClose()}
        />
      )}
    </ReasonSheet>
  );
}
