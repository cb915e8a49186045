import type { MerchantEvent, Push } from '@roq/domain';
import { listSources } from './listSources';
import { dropRecord, putGathered, putRecords, putStore } from './records';

const pushHandlers = new Set<(push: Push) => void>();

/** Hears the pushes that come by socket. Returns the function that stops it. */
export function onPush(handler: (push: Push) => void): () => void {
  pushHandlers.add(handler);
  return () => void pushHandlers.delete(handler);
}

let lastTestId = '';

/** A test alert can come both by socket and by poll. */
export function receivePush(push: Push): void {
  if (push.data.kind === 'test') {
    if (push.id === lastTestId) return;
    lastTestId = push.id;
  }
  pushHandlers.forEach((handler) => handler(push));
}

export function applyEvent(event: MerchantEvent): void {
  if (event.type === 'store') putStore(event.data);
  else if (event.type === 'removed') dropRecord(event.data.type, event.data.id);
  else if (event.type === 'push') receivePush(event.data);
  else if (event.type === 'menuItem' || event.type === 'optionGroup')
    putGathered(event.type, event.data);
  else if (event.type in listSources) putRecords(event.type, [event.data]);
}
