import type { MerchantEvent } from '@roq/domain';
import { dropRecord, putRecords } from '@/api/records';
import { listSources } from '@/api/listSources';
import { putStore } from '@/api/store';

type DataOf<Type> = Extract<MerchantEvent, { type: Type }>['data'];

const listeners = new Set<(event: MerchantEvent) => void>();

/** Hears one type of event, after the cache has taken it. Returns the function that stops it. */
export function onServerEvent<Type extends MerchantEvent['type']>(
  type: Type,
  handler: (data: DataOf<Type>) => void,
): () => void {
  function listener(event: MerchantEvent): void {
    if (event.type === type) handler(event.data as DataOf<Type>);
  }
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function applyEvent(event: MerchantEvent): void {
  if (event.type === 'store') putStore(event.data);
  else if (event.type === 'removed') dropRecord(event.data.type, event.data.id);
  else if (event.type !== 'push' && event.type in listSources) putRecords(event.type, [event.data]);
  listeners.forEach((listener) => listener(event));
}
