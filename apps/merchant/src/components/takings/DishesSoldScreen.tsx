import { sumOf } from '@roq/domain';
import type { ReactElement } from 'react';
import { useMoney } from '@/api/store';
import { ListRow, Text } from '@/components/ui';
import { ReportList } from './ReportList';

export function DishesSoldScreen(): ReactElement {
  const { money, amount } = useMoney();
  return (
    <ReportList
      title="Dishes sold"
      summary={({ dishes, subtotalCents, totalCents }) =>
        `${sumOf(dishes, ({ qty }) => qty)} sold for ${money(subtotalCents)}${totalCents === subtotalCents ? '' : `, of ${money(totalCents)} in takings`}`
      }
      itemsOf={({ dishes }) => dishes}
      emptyMessage="A dish counts as sold once its bill is paid."
    >
      {({ name, qty, totalCents }) => (
        <ListRow
          title={name}
          detail={`${qty} sold`}
          trailing={<Text variant="numberStrong">{amount(totalCents)}</Text>}
        />
      )}
    </ReportList>
  );
}
