import {
  MINUTE,
  type Holiday,
  type InputOf,
  type Invite,
  type Member,
  type Routes,
  type Store,
} from '@roq/domain';
import { api } from '@/sync/client';
import { refreshMe } from '@/sync/queryClient';
import { useStore } from './store';
import { useAction, type Action } from './useAction';

type NewHoliday = InputOf<Routes['holidays']['create']>['body'];

export function useAddHoliday(): Action<NewHoliday, Holiday> {
  return useAction({
    send: (body, once) => api.holidays.create({ body, ...once }),
    saves: 'holiday',
  });
}

export function useDeleteHoliday(): Action<string, Holiday> {
  return useAction({ send: (id) => api.holidays.remove({ params: { id } }), removes: 'holiday' });
}

export function useInvite(): Action<string, Invite> {
  return useAction({
    send: (email, once) => api.invites.create({ body: { email }, ...once }),
    saves: 'invite',
  });
}

export function useRenewInvite(): Action<string, Invite> {
  return useAction({ send: (id) => api.invites.update({ params: { id } }), saves: 'invite' });
}

export function useWithdrawInvite(): Action<string, Invite> {
  return useAction({ send: (id) => api.invites.remove({ params: { id } }), removes: 'invite' });
}

export function useRemoveMember(): Action<string, Member> {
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
