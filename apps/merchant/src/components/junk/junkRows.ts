import type { Unanswered } from '@roq/domain';

export type JunkRow = Unanswered | { type: 'group'; id: string; title: string; ids: string[] };

/** Fewer than this from one address say nothing: a family shares its Wi-Fi too. */
const SMALLEST_GROUP = 5;

/** Each busy address under a heading of its own, the busiest first, and then all the rest. */
export function junkRows(all: Unanswered[]): JunkRow[] {
  const byNetwork = new Map<string | null, Unanswered[]>();
  for (const each of all) {
    if (!byNetwork.has(each.network)) byNetwork.set(each.network, []);
    byNetwork.get(each.network)?.push(each);
  }
  const busy = [...byNetwork]
    .filter(([network, items]) => network !== null && items.length >= SMALLEST_GROUP)
    .sort(([, a], [, b]) => b.length - a.length);
  const rest = all.filter(({ network }) => !busy.some(([each]) => each === network));
  const group = (id: string, words: string, items: Unanswered[]): JunkRow[] =>
    items.length === 0
      ? []
      : [
          {
            type: 'group',
            id,
            title: `${items.length} ${words}`,
            ids: items.map((each) => each.id),
          },
          ...items,
        ];
  return [
    ...busy.flatMap(([network, items]) => group(`network ${network}`, 'from one network', items)),
    ...group('rest', busy.length > 0 ? 'from elsewhere' : 'waiting', rest),
  ];
}
