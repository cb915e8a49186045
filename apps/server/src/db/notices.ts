import type { MerchantEvent, Push } from '@roq/domain';

/** Names a set of sockets and, for the first three, the devices that a push is for. */
export type Topic =
  `${'staff' | 'member' | 'customer' | 'owners' | 'session' | 'display' | 'displays' | 'customers'}:${string}`;

/** What a commit tells every server. */
export type Notice =
  | { kind: 'event'; storeId: string; event: MerchantEvent }
  | { kind: 'push'; topic: Topic; except?: Topic; push: Push }
  | { kind: 'close'; topic: Topic; code: number };
