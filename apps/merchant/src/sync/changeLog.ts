// The same record arrives by socket, by a write's answer and by a list, in any order. This log
// of recent changes is what lets the newest version win, whichever came last.
import { replaceEqualDeep } from '@tanstack/react-query';

interface Versioned {
  id: string;
  version: number;
}

export interface ListRules<T> {
  /** Whether a record belongs in the list. One that stops belonging leaves it. */
  holds?: (record: T) => boolean;
  order?: (a: T, b: T) => number;
}

/** Longer than any request can take. */
const REMEMBERED = 120_000;

export class ChangeLog<T extends Versioned> {
  /** Oldest first. A null record was removed for good. */
  private readonly changes = new Map<string, { record: T | null; step: number; at: number }>();
  private step = 0;

  constructor(private readonly rules: ListRules<T> = {}) {}

  /** Take one before a list is requested, and hand it to `reconcile` with the answer. */
  mark(): number {
    this.forgetOld();
    return this.step;
  }

  /** Returns false for a version that is already known or outdated. */
  note(record: T): boolean {
    this.forgetOld();
    const known = this.changes.get(record.id)?.record;
    if (known === null || (known && known.version >= record.version)) return false;
    this.add(record.id, record);
    return true;
  }

  noteRemoval(id: string): void {
    this.add(id, null);
  }

  /** The fetched record, or a newer version of it that has been noted. */
  newest(fetched: T): T {
    const known = this.changes.get(fetched.id)?.record;
    return known && known.version > fetched.version ? known : fetched;
  }

  /** The list with these records put in, replaced or taken out. */
  apply(list: T[], ...records: T[]): T[] {
    const byId = new Map(list.map((record) => [record.id, record]));
    let changed = false;
    for (const record of records) {
      if ((byId.get(record.id)?.version ?? -1) >= record.version) continue;
      byId.set(record.id, record);
      changed = true;
    }
    return changed ? this.arrange([...byId.values()]) : list;
  }

  /** A list's answer, with all that happened since `mark`. Unchanged records keep their identity. */
  reconcile(answer: T[], mark: number, shown: T[] | undefined): T[] {
    const records = new Map(answer.map((record) => [record.id, this.newest(record)]));
    for (const [id, { record, step }] of this.changes) {
      if (record === null) records.delete(id);
      else if (step > mark && !records.has(id)) records.set(id, record);
    }
    const before = new Map(shown?.map((record) => [record.id, record]));
    const list = this.arrange(
      [...records.values()].map((record) => replaceEqualDeep(before.get(record.id), record)),
    );
    const same = shown?.length === list.length && list.every((each, at) => each === shown[at]);
    return same ? shown : list;
  }

  clear(): void {
    this.changes.clear();
  }

  private arrange(records: T[]): T[] {
    const { holds, order } = this.rules;
    const held = holds ? records.filter(holds) : records;
    return order ? held.sort(order) : held;
  }

  private add(id: string, record: T | null): void {
    this.changes.delete(id);
    this.changes.set(id, { record, step: ++this.step, at: Date.now() });
  }

  private forgetOld(): void {
    for (const [id, { at }] of this.changes) {
      if (Date.now() - at < REMEMBERED) return;
      this.changes.delete(id);
    }
  }
}
