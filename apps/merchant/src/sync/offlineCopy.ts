// Keeps the last answer of each query in MMKV, so that a restart paints at once, offline too.
// Each has a key of its own: a new order must not rewrite a menu of 2,000 dishes.
import { DAY } from '@roq/domain';
import type { Query, QueryKey } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { accountStorage, release } from '@/device/storage';
import { useSession } from '@/state/session';
import { queryClient } from './queryClient';

const PREFIX = 'query.';
const WRITE_DELAY = 500;

interface Saved {
  release?: string;
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

export function restoreOfflineCopy(): void {
  for (const key of accountStorage.getAllKeys().filter((each) => each.startsWith(PREFIX))) {
    const saved: Saved = JSON.parse(accountStorage.getString(key) ?? '{}');
    if (saved.release === release && Date.now() - saved.updatedAt < 7 * DAY) {
      queryClient.setQueryData(saved.queryKey, saved.data, { updatedAt: saved.updatedAt });
    } else accountStorage.remove(key);
  }
}

const lastSaved = new WeakMap<Query, Saved>();

function save(query: Query): void {
  const { queryHash, queryKey, state } = query;
  const last = lastSaved.get(query);
  // Most refetches change nothing, and a large menu is slow to write.
  if (last && last.data === state.data && state.dataUpdatedAt - last.updatedAt < DAY) return;
  const saved: Saved = { release, queryKey, data: state.data, updatedAt: state.dataUpdatedAt };
  try {
    accountStorage.set(PREFIX + encodeURIComponent(queryHash), JSON.stringify(saved));
    lastSaved.set(query, saved);
  } catch {
    // A full disk costs only the offline copy, and an outdated one is worse than none.
    accountStorage.remove(PREFIX + encodeURIComponent(queryHash));
  }
}

export function keepOfflineCopy(): () => void {
  const changed = new Set<Query>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flush(): void {
    clearTimeout(timer);
    timer = undefined;
    if (useSession.getState().token) changed.forEach(save);
    changed.clear();
  }

  const leaving = AppState.addEventListener('change', flush);
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'removed') {
      changed.delete(event.query);
      accountStorage.remove(PREFIX + encodeURIComponent(event.query.queryHash));
    } else if (event.type === 'updated' && event.action.type === 'success') {
      changed.add(event.query);
      timer ??= setTimeout(flush, WRITE_DELAY);
    }
  });

  return () => {
    unsubscribe();
    leaving.remove();
    flush();
  };
}
