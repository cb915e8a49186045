import { BILL_STATE_LABELS } from '@roq/domain';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useMoney } from '@/api/store';
import { Choice, Row } from '@/components/ui';
import type { BillDesk } from './BillWorkspace';

/** Which of a party's bills is on show. It stays in view while that bill scrolls. */
export function BillParts({
  desk: { bills, bill, choose, begin },
}: {
  desk: BillDesk;
}): ReactElement {
  const { amount } = useMoney();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      <Row role="radiogroup" aria-label="Bills">
        {bills.map(({ id, state, totalCents }, index) => (
          <Choice
            key={id}
            role="radio"
            label={`Bill ${index + 1}`}
            detail={state === 'open' ? amount(totalCents) : BILL_STATE_LABELS[state]}
            selected={id === bill?.id}
            onPress={() => {
              begin();
              choose(id);
            }}
          />
        ))}
      </Row>
    </ScrollView>
  );
}
