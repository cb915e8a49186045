// A tally is a day's records as named sums, each a count and an amount. Tallies add up, so a report
// on a year reads 365 of them however many records there were.
import { wallClock, type Zone } from '@roq/domain';
import type { StoredTally } from '../db/schema';

export interface Sum {
  count: number;
  amount: number;
}

/** A name alone is one sum. With a value it is one of a series, such as `dish` for "Beer". */
export class Tally<Name extends string> {
  private readonly sums = new Map<string, Sum>();

  include(stored: StoredTally): void {
    for (const [key, count, amount] of stored) this.addAt(key, count, amount);
  }

  /** One sum of a stored tally, without the cost of reading in the rest. */
  static pick<Name extends string>(stored: StoredTally, name: Name | [Name, string]): Sum {
    const wanted = String(name);
    const [, count = 0, amount = 0] = stored.find(([key]) => key === wanted) ?? [];
    return { count, amount };
  }

  add(name: Name | [Name, string | number], count: number, amount = 0): void {
    this.addAt(String(name), count, amount);
  }

  get(name: Name | [Name, string | number]): Sum {
    return this.sums.get(String(name)) ?? { count: 0, amount: 0 };
  }

  series(name: Name): (Sum & { value: string })[] {
    return [...this.sums]
      .filter(([key]) => key.startsWith(`${name},`))
      .map(([key, sum]) => ({ value: key.slice(name.length + 1), ...sum }));
  }

  /** A series of numbers, in rising order. */
  numbers(name: Name): (Sum & { value: number })[] {
    return this.series(name)
      .map((sum) => ({ ...sum, value: Number(sum.value) }))
      .sort((a, b) => a.value - b.value);
  }

  /** A series of `serviceHour`s as hours of the clock, from the first to the last with no gap. */
  hours(name: Name): (Sum & { hour: number })[] {
    const sums = this.numbers(name);
    const last = sums.at(-1)?.value ?? -1;
    const first = Math.max(sums[0]?.value ?? 0, last - 23);
    return Array.from({ length: last - first + 1 }, (_, index) => {
      const hour = (first + index) % 24;
      const [early, late] = [this.get([name, hour]), this.get([name, hour + 24])];
      return { hour, count: early.count + late.count, amount: early.amount + late.amount };
    });
  }

  stored(): StoredTally {
    return [...this.sums].map(([key, { count, amount }]) => [key, count, amount]);
  }

  private addAt(key: string, count: number, amount: number): void {
    const sum = this.sums.get(key);
    if (!sum) return void this.sums.set(key, { count, amount });
    sum.count += count;
    sum.amount += amount;
  }
}

/** The local hour, counted on past midnight, so that Friday's 01:00 is 25 and follows its 23. */
export function serviceHour(at: string, serviceDate: string, zone: Zone): number {
  const clock = wallClock(Date.parse(at), zone);
  return Number(clock.slice(11, 13)) + (clock.slice(0, 10) > serviceDate ? 24 : 0);
}
