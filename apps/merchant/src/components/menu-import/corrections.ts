// The owner's corrections to a preview. Each gives the corrected preview, or why it cannot be made.
import {
  dishKey,
  joinDishes,
  LIMITS,
  nameKey,
  type ImportedDish,
  type ImportProblem,
  type MenuPreview,
} from '@roq/domain';

export interface Review extends Pick<MenuPreview, 'dishes' | 'problems' | 'headings'> {
  /** Dishes that stay in the list, but are not imported. */
  skipped: ImportedDish[];
}

export type Corrected = Review | string;

function taken({ name, category }: ImportedDish): string {
  return `${category} already has ${name}.`;
}

function swapped(review: Review, before: ImportedDish, after: ImportedDish): Review {
  const swap = (dish: ImportedDish): ImportedDish => (dish === before ? after : dish);
  return { ...review, dishes: review.dishes.map(swap), skipped: review.skipped.map(swap) };
}

function twinOf({ dishes }: Review, dish: ImportedDish): ImportedDish | undefined {
  const key = dishKey(dish);
  return dishes.find((other) => dishKey(other) === key);
}

/** An unclear row becomes a dish, or one more size of a dish that is listed. */
export function settleRow(review: Review, problem: ImportProblem, dish: ImportedDish): Corrected {
  const rest = { ...review, problems: review.problems.filter((other) => other !== problem) };
  const twin = twinOf(review, dish);
  if (!twin) return { ...rest, dishes: [...review.dishes, dish] };
  const joined = joinDishes(twin, dish);
  if (joined === 'too_many_sizes') return `A dish has at most ${LIMITS.choicesPerGroup} sizes.`;
  if (typeof joined === 'string') return `${taken(twin)} Give this another name or size.`;
  return swapped(rest, twin, joined);
}

export function leaveRowOut(review: Review, problem: ImportProblem): Review {
  const leftOut = { ...problem, kind: 'left_out' } as const;
  return {
    ...review,
    problems: review.problems.map((each) => (each === problem ? leftOut : each)),
  };
}

export function changeDish(review: Review, before: ImportedDish, after: ImportedDish): Corrected {
  const twin = twinOf(review, after);
  if (twin && twin !== before) return taken(twin);
  const skipped = review.skipped.filter((dish) => dish !== before);
  return swapped({ ...review, skipped }, before, after);
}

export function skipDish(review: Review, dish: ImportedDish): Review {
  return { ...review, skipped: [...review.skipped, dish] };
}

/** Taking another category's name joins the two. */
export function renameCategory(review: Review, from: string, to: string): Corrected {
  const isIn = ({ category }: { category: string }): boolean => nameKey(category) === nameKey(from);
  const moved = new Map(
    review.dishes.filter(isIn).map((dish) => [dish, { ...dish, category: to }]),
  );
  const staying = new Set(review.dishes.filter((dish) => !moved.has(dish)).map(dishKey));
  const twin = [...moved.values()].find((dish) => staying.has(dishKey(dish)));
  if (twin) return taken(twin);
  const move = (dish: ImportedDish): ImportedDish => moved.get(dish) ?? dish;
  return {
    dishes: review.dishes.map(move),
    skipped: review.skipped.map(move),
    problems: review.problems.map(({ draft, ...problem }) => ({
      ...problem,
      draft: draft && isIn(draft) ? { ...draft, category: to } : draft,
    })),
    headings: review.headings.map((heading) =>
      isIn({ category: heading.name }) ? { ...heading, name: to } : heading,
    ),
  };
}

/** A dish with no price can look like a heading. Its "dishes" return to the category above. */
export function headingAsDish(review: Review, heading: Review['headings'][number]): Corrected {
  const { row, name } = heading;
  const category = review.headings.findLast((other) => other.row < row)?.name ?? 'Menu';
  const headings = review.headings.filter((other) => other !== heading);
  const merged = renameCategory({ ...review, headings }, name, category);
  if (typeof merged === 'string') return merged;
  const draft = { name, category, size: '', price: '', description: '', onSale: true };
  const problem = { row, kind: 'unclear', message: `${name} has no price.`, draft } as const;
  return { ...merged, problems: [...merged.problems, problem].sort((a, b) => a.row - b.row) };
}
