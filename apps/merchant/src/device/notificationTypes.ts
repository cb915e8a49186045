import type { Push } from '@roq/domain';

/** `unavailable` is a browser with no notifications to offer, such as one on plain HTTP. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined' | 'unavailable';

/** The address that a push relay can wake, or why the system gives none. */
export type SystemAddress =
  | { token: string }
  | { lacking: 'browser' | 'credentials' }
  | { lacking: 'answer'; error?: string };

export interface Notice {
  /** A notice replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  data: Partial<Push['data']>;
}

/** The system's notifications. Each `on...` returns the function that stops listening. */
export interface Notifier {
  /** A browser asks only in answer to a tap. */
  asksUnprompted: boolean;
  permission: () => Promise<NotificationPermission>;
  ask: () => Promise<NotificationPermission>;
  systemAddress: () => Promise<SystemAddress>;
  /** Has the system stop delivering to that address. */
  dropSystemToken: () => Promise<void>;
  show: (notice: Notice) => Promise<void>;
  withdraw: (id: string) => Promise<void>;
  withdrawAll: () => Promise<void>;
  setBadge: (count: number) => Promise<void>;
  /** A push that came through a relay while the app was in front. */
  onRemote: (handler: (notice: Notice) => void) => () => void;
  onOpened: (handler: (data: Notice['data']) => void) => () => void;
}
