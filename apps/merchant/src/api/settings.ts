import { MINUTE, type Holiday, type Invite, type Member, type Store } from '@roq/domain';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/sync/client';
import { refreshMe } from '@/sync/queryClient';
import { keys } from '@/sync/queryKeys';
import { useStore } from './store';
import { useAction, type Action } from './useAction';

/** How many future bookings and requests fall on those days. Undefined until that is known. */
export function useBookingsDuring({
  startDate,
  endDate,
}: Pick<Holiday, 'startDate' | 'endDate'>): number | undefined {
  const { id } = useStore();
  const { data } = useQuery({
    queryKey: keys.bookedDays,
    queryFn: ({ signal }) => api.stores.bookedDays({ params: { id }, signal }),
    meta: { refreshOn: ['reservation', 'store'] },
  });
  return data?.days
    .filter(({ date }) => startDate <= date && date <= endDate)
    .reduce((sum, { bookings }) => sum + bookings, 0);
}

export function useRenewInvite(): Action<string, Invite> {
  return useAction({ send: (id) => api.invites.update({ params: { id } }), saves: 'invite' });
}

export function useWithdrawInvite(): Action<string, Invite> {
  return useAction({ send: (id) => api.invites.remove({ params: { id } }), removes: 'invite' });
}

export function useEndMembership(): Action<string, Member> {
  return useAction({ send: (id) => api.members.remove({ params: { id } }), saves: 'member' });
}

/** Takes a zone, and answers how many future bookings it would show at another hour. */
export function useTimeZoneImpact(): Action<string, { bookings: number }> {
  const { id } = useStore();
  return useAction({
    send: (timeZone) => api.stores.timeZoneImpact({ params: { id }, query: { timeZone } }),
  });
}

/** Years of orders take longer to delete than any other request is given. */
const DELETE_TIMEOUT = 5 * MINUTE;

/** Takes the store's name, as the owner typed it. */
export function useDeleteStore(): Action<string, Store> {
  const { id } = useStore();
  return useAction({
    send: (name) => api.stores.remove({ params: { id }, body: { name }, timeout: DELETE_TIMEOUT }),
    onSuccess: refreshMe,
  });
}
