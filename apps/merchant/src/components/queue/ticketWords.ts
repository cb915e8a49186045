import {
  countOf,
  SKIP_REASON_LABELS,
  tableLabel,
  waitedMinutes,
  type QueueTicket,
} from '@roq/domain';
import { isolated } from '@/lib/isolated';
import type { Tone } from '@/theme';

export function joinFacts(...facts: (string | null | false | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

export function partyWords({ name, partySize }: QueueTicket): string {
  return joinFacts(`Party of ${partySize}`, name && isolated(name));
}

export function visitWords(ticket: QueueTicket): string {
  const waited = waitedMinutes(ticket);
  return joinFacts(
    ticket.table && tableLabel(ticket.table),
    waited !== null && `waited ${waited} min`,
  );
}

export function waitWords(minutes: number | null): string {
  if (minutes === null) return '–';
  return minutes === 0 ? 'Now' : `${minutes} min`;
}

export function quoteWords({ quotedWaitMinutes: minutes }: QueueTicket): string | null {
  return minutes === null ? null : `told ${minutes === 0 ? 'no wait' : `${minutes} min`}`;
}

export function callsWords({ calls }: QueueTicket): string | null {
  return calls > 1 ? `called ${countOf(calls, 'time')}` : null;
}

export function stateOf({ state, skipReason }: QueueTicket): { label: string; tone: Tone } {
  switch (state) {
    case 'waiting':
      return { label: 'Waiting', tone: 'progress' };
    case 'called':
      return { label: 'Called', tone: 'accent' };
    case 'served':
      return { label: 'Served', tone: 'good' };
    case 'skipped':
      return { label: SKIP_REASON_LABELS[skipReason ?? 'no_show'], tone: 'quiet' };
  }
}
