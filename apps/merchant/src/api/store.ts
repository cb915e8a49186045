import {
  CHANNEL_SERVICES,
  CHANNELS,
  formatAmount,
  formatMoney,
  type Channel,
  type Member,
  type Store,
} from '@roq/domain';
import { useMembership } from '@/state/account';

export function useStore(): Store {
  return useMembership(({ store }) => store);
}

/** The channels whose service is switched on. */
export function useChannelsOn(): Channel[] {
  const { services } = useStore();
  return CHANNELS.filter((channel) => services[CHANNEL_SERVICES[channel]]);
}

export function useMember(): Member {
  return useMembership(({ member }) => member);
}

export function useIsOwner(): boolean {
  return useMembership(({ member }) => member.role === 'owner');
}

interface Money {
  currency: string;
  /** "$1,234.50" */
  money: (cents: number) => string;
  /** "1,234.50" */
  amount: (cents: number) => string;
}

export function useMoney(): Money {
  const currency = useMembership(({ store }) => store.currency);
  return {
    currency,
    money: (cents) => formatMoney(cents, currency),
    amount: (cents) => formatAmount(cents, currency),
  };
}
