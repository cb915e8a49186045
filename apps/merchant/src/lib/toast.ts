import { create } from 'zustand';
import { beforeScreenChange } from './tapGuard';

export interface NoticeOptions {
  detail?: string;
  /** One follow-up, such as Undo or Retry. */
  action?: { label: string; onPress: () => void };
}

export interface Notice extends NoticeOptions {
  id: number;
  tone: 'success' | 'info' | 'error';
  message: string;
}

export const useNotices = create<Notice[]>(() => []);

function keepOnly(stays: (notice: Notice) => boolean, ...added: Notice[]): void {
  beforeScreenChange();
  useNotices.setState((shown) => [...shown.filter(stays), ...added], true);
}

export function dismissNotice(notice: Notice): void {
  if (useNotices.getState().includes(notice)) keepOnly((other) => other !== notice);
}

const SHOWN_FOR = { success: 3_000, info: 3_000, error: 6_000, action: 10_000 };
let lastId = 0;

/** Passing news never cuts an Undo short, nor hides that something has just failed. */
function outlasts(shown: Notice, next: Notice): boolean {
  if (next.action) return false;
  return Boolean(shown.action) || (shown.tone === 'error' && next.tone === 'info');
}

function show(tone: Notice['tone'], message: string, options?: NoticeOptions): void {
  const notice = { ...options, id: ++lastId, tone, message };
  keepOnly((other) => outlasts(other, notice), notice);
  setTimeout(() => dismissNotice(notice), SHOWN_FOR[notice.action ? 'action' : tone]);
}

/** Short notices. Errors, and notices with an action, stay longer. */
export const toast = {
  success: (message: string, options?: NoticeOptions): void => show('success', message, options),
  info: (message: string, options?: NoticeOptions): void => show('info', message, options),
  error: (message: string, options?: NoticeOptions): void => show('error', message, options),
};
