import type { Me, Member, Store } from '@roq/domain';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { accountStorage, persistIn, release } from '@/device/storage';
import { onSessionEnd } from './session';

interface Membership {
  member: Member;
  store: Store;
}

interface Account {
  /** Null until the server has said who the token belongs to. */
  me: Me | null;
  /** Outlives `me` in memory, so that screens can still draw while a sign-out takes them down. */
  lastMembership: Membership | null;
}

type Saved = Pick<Account, 'me'> & { release?: string };

function withMembership(me: Me | null, before: Account): Account {
  const membership = me?.member && me.store && { member: me.member, store: me.store };
  return { me, lastMembership: membership ?? before.lastMembership };
}

export const useAccount = create<Account>()(
  persist((): Account => ({ me: null, lastMembership: null }), {
    name: 'account',
    storage: persistIn<Saved>(accountStorage),
    partialize: ({ me }) => ({ me, release }),
    merge: (stored, empty) => {
      const saved = stored as Saved | undefined;
      return withMembership(saved && saved.release === release ? saved.me : null, empty);
    },
  }),
);

export function setMe(me: Me | null): void {
  useAccount.setState((before) => withMembership(me, before));
}

onSessionEnd(() => setMe(null));

/** For a store's state in memory. Runs at sign-out, and when the account leaves its store. */
export function onLeavingStore(forget: () => void): void {
  useAccount.subscribe(({ me }, before) => {
    if (before.me?.store && before.me.store.id !== me?.store?.id) forget();
  });
}

export function useMembership<T>(select: (membership: Membership) => T): T {
  return useAccount(({ lastMembership }) => {
    if (!lastMembership) throw new Error('Only the screens of a store can read its membership.');
    return select(lastMembership);
  });
}
