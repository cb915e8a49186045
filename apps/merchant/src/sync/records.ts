// The one way in for a changed record, whether it came by socket or as a write's answer.
import type { Order, Records, RecordType, Store } from '@roq/domain';
import { setMe, useAccount } from '@/state/account';
import { onSessionEnd } from '@/state/session';
import { ChangeLog } from './changeLog';
import { addEarlyOrders } from './earlyOrders';
import { listSources } from './listSources';
import { queryClient } from './queryClient';
import { keys } from './queryKeys';

const logs = new Map<RecordType, unknown>();
onSessionEnd(() => logs.clear());

export function changeLogOf<Type extends RecordType>(type: Type): ChangeLog<Records[Type]> {
  if (!logs.has(type)) logs.set(type, new ChangeLog<Records[Type]>(listSources[type]));
  return logs.get(type) as ChangeLog<Records[Type]>;
}

const GATHER_FOR = 150;
const changedKinds = new Set<RecordType | 'store'>();

/** Refetches the queries that name `kind` in `meta.refreshOn`, once for a burst of changes. */
export function refreshDependents(kind: RecordType | 'store'): void {
  if (changedKinds.has(kind)) return;
  changedKinds.add(kind);
  setTimeout(() => {
    changedKinds.delete(kind);
    void queryClient.invalidateQueries({
      predicate: ({ meta }) => meta?.refreshOn?.includes(kind) ?? false,
    });
  }, GATHER_FOR);
}

export function putRecords<Type extends RecordType>(type: Type, records: Records[Type][]): void {
  const log = changeLogOf(type);
  const news = records.filter((record) => log.note(record));
  if (news.length === 0) return;
  queryClient.setQueryData<Records[Type][]>(
    keys.list(type),
    (list) => list && log.apply(list, ...news),
  );
  if (type === 'order' && !queryClient.getQueryData(keys.list(type))) {
    addEarlyOrders(changeLogOf('order'), news as Order[]);
  }
  for (const record of news) {
    queryClient.setQueryData<Records[Type]>(keys.record(type, record.id), (shown) =>
      shown && shown.version < record.version ? record : undefined,
    );
  }
  refreshDependents(type);
}

const bursts = new Map<RecordType, Records[RecordType][]>();
onSessionEnd(() => bursts.clear());

/** The first of a burst shows at once, and the rest together: an import sends thousands. */
export function putGathered<Type extends RecordType>(type: Type, record: Records[Type]): void {
  if (bursts.get(type)?.push(record)) return;
  const burst: Records[Type][] = [];
  bursts.set(type, burst);
  putRecords(type, [record]);
  setTimeout(() => {
    if (bursts.get(type) !== burst) return;
    bursts.delete(type);
    putRecords(type, burst);
  }, GATHER_FOR);
}

export function dropRecord(type: RecordType, id: string): void {
  changeLogOf(type).noteRemoval(id);
  queryClient.setQueryData<{ id: string }[]>(keys.list(type), (list) =>
    list?.filter((record) => record.id !== id),
  );
  refreshDependents(type);
}

export function putStore(store: Store): void {
  const { me } = useAccount.getState();
  if (me?.store?.id !== store.id || me.store.version >= store.version) return;
  setMe({ ...me, store });
  refreshDependents('store');
}
