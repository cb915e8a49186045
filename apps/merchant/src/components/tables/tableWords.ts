import { MINUTE, portionsOf, type Order, type Table, type TableBill } from '@roq/domain';

/** "8 min", "1 h 05". */
export function stayLength(since: string, now: number): string {
  const minutes = Math.max(0, Math.floor((now - Date.parse(since)) / MINUTE));
  if (minutes < 60) return `${minutes} min`;
  return `${Math.floor(minutes / 60)} h ${String(minutes % 60).padStart(2, '0')}`;
}

export function seatedWords({ number, partySize }: NonNullable<Table['party']>): string {
  return `No. ${number} · Party of ${partySize}`;
}

interface Progress {
  label: string;
  tone: 'quiet' | 'accent' | 'good' | 'progress';
}

/** What an occupied table is waiting for. */
export function progressOf({ rounds, cooking }: TableBill): Progress {
  if (rounds.length === 0) return { label: 'Seated', tone: 'quiet' };
  if (cooking.some(({ state }) => state === 'new')) return { label: 'New order', tone: 'accent' };
  if (cooking.length === 0) return { label: 'All ready', tone: 'good' };
  return {
    label: `${portionsOf(cooking.flatMap(({ lines }) => lines))} cooking`,
    tone: 'progress',
  };
}

export function heldUpWords(cooking: Order[]): string {
  const rounds = cooking.map(
    ({ number, round }) => `#${number}${round ? ` (round ${round})` : ''}`,
  );
  const them = cooking.length === 1 ? 'it' : 'them';
  return `Still cooking: ${rounds.join(', ')}. Mark ${them} ready or cancel ${them} first.`;
}
