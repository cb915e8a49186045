import type { InputOf, Member, Routes, Store } from '@roq/domain';
import { useMembership } from '@/state/account';
import { api } from '@/sync/client';
import { refreshMe } from '@/sync/queryClient';
import { useAction, type Action } from './useAction';

type NewStore = InputOf<Routes['stores']['create']>['body'];
type StoreChange = InputOf<Routes['stores']['update']>['body'];
type Pause = InputOf<Routes['stores']['pause']>['body'];

export function useCreateStore(): Action<NewStore, Store> {
  return useAction({
    send: (body, once) => api.stores.create({ body, ...once }),
    onSuccess: refreshMe,
    // The store of a try whose answer was lost.
    onError: ({ code }) => void (code === 'already_member' && refreshMe()),
  });
}

export function useAcceptInvite(): Action<string, Member> {
  return useAction({
    send: (inviteId, once) => api.invites.accept({ body: { inviteId }, ...once }),
    onSuccess: refreshMe,
  });
}

export function useLeaveStore(): Action<void, Member> {
  return useAction({ send: () => api.members.leave(), onSuccess: refreshMe });
}

export function useUpdateStore(): Action<StoreChange, Store> {
  const id = useMembership(({ store }) => store.id);
  return useAction({
    send: (body) => api.stores.update({ params: { id }, body }),
    saves: 'store',
    setting: id,
  });
}

/** Takes null to resume. */
export function useSetPause(): Action<Pause | null, Store> {
  const params = { id: useMembership(({ store }) => store.id) };
  return useAction({
    send: (body) => (body ? api.stores.pause({ params, body }) : api.stores.resume({ params })),
    saves: 'store',
  });
}
