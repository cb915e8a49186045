import { instantOf, isoOf, localTime, MINUTE, minutesOf, type Order } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { useSetDueTime } from '@/api/orderActions';
import { useFromNow, useStoreTime } from '@/api/time';
import { Button, DateField, Row, Sheet, TimeField } from '@/components/ui';
import { serverNow } from '@/state/clock';

const DELAYS = [5, 10, 15];

export function DueTimeSheet({
  order,
  onClose,
}: {
  order: Order;
  onClose: () => void;
}): ReactElement {
  const { zone } = useStoreTime();
  const setDueTime = useSetDueTime(order);
  const [promised] = useState(Date.parse(order.dueAt ?? order.createdAt));
  const [due, setDue] = useState(promised);
  const passed = useFromNow((now) => due !== promised && due < now - MINUTE);
  const [date, time] = ['YYYY-MM-DD', 'HH:mm'].map((part) => localTime(due, zone).format(part)) as [
    string,
    string,
  ];
  const pick = (day: string, at: string): void => setDue(instantOf(day, minutesOf(at), zone));

  return (
    <Sheet
      title="Due time"
      basis={order.dueAt}
      onClose={onClose}
      footer={
        <Button
          large
          label={`Promise it for ${time}`}
          loading={setDueTime.pending}
          disabled={setDueTime.disabled || due === promised || passed}
          onPress={async () => (await setDueTime.run(isoOf(due))) && onClose()}
        />
      }
    >
      <Row wrap>
        {DELAYS.map((minutes) => (
          <Button
            key={minutes}
            grow
            repeats
            variant="outline"
            label={`+${minutes} min`}
            onPress={() => setDue(Math.max(due, serverNow()) + minutes * MINUTE)}
          />
        ))}
      </Row>
      <Row wrap align="flex-start">
        <TimeField
          grow
          label="Time"
          value={time}
          error={passed ? 'That time has passed.' : undefined}
          onChange={(at) => pick(date, at)}
        />
        <DateField grow label="Day" value={date} onChange={(day) => pick(day, time)} />
      </Row>
    </Sheet>
  );
}
