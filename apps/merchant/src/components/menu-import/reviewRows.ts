// A preview as one flat list: what would change, what needs a hand, the dishes, and the rest.
import {
  changesDish,
  nameKey,
  type DishPlan,
  type ImportedDish,
  type ImportProblem,
} from '@roq/domain';
import type { Review } from './corrections';

type Content =
  | { kind: 'dish'; plan: DishPlan; skipped: boolean }
  | { kind: 'change'; plan: DishPlan }
  | { kind: 'problem'; problem: ImportProblem };

export type ReviewRow = { key: string } & (
  | { kind: 'heading'; title: string; count: number; isCategory: boolean }
  | (Content & { first: boolean; last: boolean })
);

function section(title: string, contents: Content[], isCategory = false): ReviewRow[] {
  const count = contents.length;
  if (count === 0) return [];
  const key = `${isCategory} ${title}`;
  return [
    { kind: 'heading', key, title, count, isCategory },
    ...contents.map((content, at) => ({
      ...content,
      key: `${key} ${'plan' in content ? content.plan.incoming.name : content.problem.row} ${at}`,
      first: at === 0,
      last: at === count - 1,
    })),
  ];
}

export function reviewRows({ problems, skipped }: Review, plans: DishPlan[]): ReviewRow[] {
  const isSkipped = new Set<ImportedDish>(skipped);
  const categories = new Map<string, { title: string; dishes: Content[] }>();
  for (const plan of plans) {
    const title = plan.incoming.category;
    const category = categories.get(nameKey(title)) ?? { title, dishes: [] };
    category.dishes.push({ kind: 'dish', plan, skipped: isSkipped.has(plan.incoming) });
    categories.set(nameKey(title), category);
  }
  const ofKind = (kind: ImportProblem['kind']): Content[] =>
    problems.filter((each) => each.kind === kind).map((problem) => ({ kind: 'problem', problem }));
  const changed = plans.filter((plan) => changesDish(plan) && !isSkipped.has(plan.incoming));
  const changes = (priced: boolean): Content[] =>
    changed
      .filter(({ priceChanges }) => priceChanges.length > 0 === priced)
      .map((plan) => ({ kind: 'change', plan }));

  return [
    ...section('Changed prices', changes(true)),
    ...section('Other changes', changes(false)),
    ...section('Unclear rows', ofKind('unclear')),
    ...section('Notes', ofKind('note')),
    ...[...categories.values()].flatMap(({ title, dishes }) => section(title, dishes, true)),
    ...section('Left out', ofKind('left_out')),
  ];
}
