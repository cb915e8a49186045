// How long one store's guests stay, and how long they will wait, learnt from its own records.
import { median } from './statistics';

/** The usual minutes at table of parties of 1-2, of 3-4, and of 5 or more. */
export type MealLengths = [number, number, number];

export interface PastMeal {
  guests: number | null;
  minutes: number;
}

export interface PastWait {
  minutes: number;
  /** The party left the line before it was called. */
  gaveUp: boolean;
}

/** How many of the latest meals, and of the latest waits, to learn from. */
export const HABITS_SAMPLE = 400;

const FIRST_NIGHT_MEALS: MealLengths = [50, 60, 70];
const FIRST_NIGHT_PATIENCE = 120;
/** A first night's guess weighs as much as this many real cases. */
const GUESS_WEIGHT = 2;
/** What the whole store does weighs, for one size of party, as much as this many of its meals. */
const STORE_WEIGHT = 8;
/** Outside these, a sitting is a slip of the finger, or a table that nobody freed. */
const [SHORTEST_MEAL, LONGEST_MEAL] = [5, 210];

function groupOf(guests: number | null): 0 | 1 | 2 {
  if (guests === null) return 1;
  return guests <= 2 ? 0 : guests <= 4 ? 1 : 2;
}

export function usualMealMinutes(lengths: MealLengths, guests: number | null): number {
  return lengths[groupOf(guests)];
}

/** A mean, in which a table that was freed late counts as twice the median at most. */
function blend(guess: number, weight: number, seen: number[]): number {
  const most = 2 * (median([guess, ...seen]) ?? guess);
  const sum = seen.reduce((total, value) => total + Math.min(value, most), guess * weight);
  return sum / (weight + seen.length);
}

/** Every meal tells how quick the store is, so a size that it rarely seats follows the others. */
export function learnMealLengths(past: PastMeal[]): MealLengths {
  const meals = past.filter(({ minutes }) => minutes >= SHORTEST_MEAL && minutes <= LONGEST_MEAL);
  const slowness = blend(
    1,
    GUESS_WEIGHT,
    meals.map(({ guests, minutes }) => minutes / usualMealMinutes(FIRST_NIGHT_MEALS, guests)),
  );
  return FIRST_NIGHT_MEALS.map((guess, group) => {
    const own = meals.flatMap(({ guests, minutes }) =>
      guests !== null && groupOf(guests) === group ? minutes : [],
    );
    return Math.round(blend(guess * slowness, STORE_WEIGHT, own));
  }) as MealLengths;
}

/**
 * The wait by which about two parties in three have given up, if the urge to go grows evenly with
 * each minute (a Rayleigh distribution). Those who were called count too: they lasted that long.
 */
export function learnPatience(past: PastWait[]): number {
  const waits = past.filter(({ minutes }) => minutes <= LONGEST_MEAL);
  const endured = waits.reduce((sum, { minutes }) => sum + minutes ** 2, 0);
  const leavers = waits.filter(({ gaveUp }) => gaveUp).length;
  return Math.round(
    Math.sqrt((endured + GUESS_WEIGHT * FIRST_NIGHT_PATIENCE ** 2) / (leavers + GUESS_WEIGHT)),
  );
}
