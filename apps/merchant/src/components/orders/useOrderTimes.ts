import { formatDate, isCooking, serviceDateAt, type Order } from '@roq/domain';
import { useStore } from '@/api/store';
import { useServiceDate, useStoreTime } from '@/api/time';

interface OrderTimes {
  /** "18:42", or "Thu 7 Jan 18:42" for another service day, whose numbers are used again today. */
  placed: string;
  /** The same, until the order is ready. */
  due: string | null;
  fromEarlierDay: boolean;
}

export function useOrderTimes(order: Order): OrderTimes {
  const { hours } = useStore();
  const { zone, time } = useStoreTime();
  const today = useServiceDate();
  const dated = (at: string, date: string): string =>
    date === today ? time(at) : `${formatDate(date)} ${time(at)}`;
  const { dueAt } = order;
  return {
    placed: dated(order.createdAt, order.date),
    due:
      dueAt && isCooking(order)
        ? dated(dueAt, serviceDateAt({ hours, zone }, Date.parse(dueAt)))
        : null,
    fromEarlierDay: order.date < today,
  };
}
