// From a sheet's rows to dishes with their sizes, and to a reason for each row that is in none.
import {
  dishKey,
  fields,
  joinDishes,
  LIMITS,
  maxPriceCents,
  nameKey,
  parseMoney,
  planImport,
  type ImportedDish,
  type ImportProblem,
  type WholeMenu,
} from '@roq/domain';
import { requireWithin } from '../db/limits';
import { labelKey, yesOrNo } from './cells';
import type { Entry } from './entries';

const NO_CATEGORY = 'Menu';
const shortText = fields.text(LIMITS.name);

function clipped(text: string, length: number): string {
  const characters = [...text];
  return characters.length > length ? `${characters.slice(0, length - 1).join('')}…` : text;
}

/** For a file with no categories: where a dish of each name already is, if in only one place. */
function categoriesByDish({ categories, dishes }: WholeMenu): Map<string, string | undefined> {
  const names = new Map(categories.map(({ id, name }) => [id, name]));
  const found = new Map<string, string | undefined>();
  for (const { name, categoryId } of dishes) {
    const [key, category] = [nameKey(name), names.get(categoryId)];
    found.set(key, found.has(key) && found.get(key) !== category ? undefined : category);
  }
  return found;
}

export class DishCollector {
  readonly problems: ImportProblem[] = [];
  private readonly found = new Map<string, { row: number; dish: ImportedDish }>();
  /** Dishes with a size that is waiting for a correction. */
  private readonly incomplete = new Set<string>();
  /** So that "SOUPS" and "Soups" are one category, as it was first spelled. */
  private readonly spellings = new Map<string, string>();
  private readonly known: Map<string, string>;
  private readonly placed: Map<string, string | undefined>;

  constructor(
    private readonly menu: WholeMenu,
    private readonly currency: string,
  ) {
    this.placed = categoriesByDish(menu);
    this.known = new Map(menu.categories.map(({ name }) => [nameKey(name), name]));
  }

  add(entry: Entry): void {
    const written = entry.category || this.placed.get(nameKey(entry.name)) || NO_CATEGORY;
    const category =
      this.known.get(nameKey(written)) ?? this.spellings.get(labelKey(written)) ?? written;
    this.spellings.set(labelKey(category), category);
    const dish = this.dishOf({ ...entry, category });
    const unclear = typeof dish === 'string' ? dish : this.join(dish, entry.row);
    if (unclear) return this.askAbout({ ...entry, category }, unclear);
    if (clipped(entry.description, LIMITS.note) !== entry.description) {
      const message = `The description of ${entry.name} was cut to ${LIMITS.note} characters.`;
      this.problems.push({ row: entry.row, kind: 'note', message });
    }
  }

  /** A dish keeps its only size while another waits for a correction. */
  dishes(): ImportedDish[] {
    const dishes = [...this.found.values()].map(({ dish }) => dish);
    return planImport(dishes, this.menu).map(({ incoming, sizes }) =>
      this.incomplete.has(dishKey(incoming)) ? incoming : { ...incoming, sizes },
    );
  }

  /** The row as a dish, or what is unclear about it. */
  private dishOf({ name, category, size, price, ...entry }: Entry): ImportedDish | string {
    if (name === '') return 'This row has no name.';
    const what = clipped(size ? `${name} (${size})` : name, 80);
    for (const [part, text] of Object.entries({ name, category, size })) {
      const [issue] = shortText.safeParse(text).error?.issues ?? [];
      if (issue) return `The ${part} of ${what} does not fit. ${issue.message}`;
    }
    const description = clipped(entry.description, LIMITS.note).trim();
    if (!fields.note.safeParse(description).success)
      return `The description of ${what} holds a character that cannot be stored.`;

    const money = parseMoney(price, this.currency, maxPriceCents(this.currency));
    const quoted = `The price of ${what} is "${clipped(price, 40)}"`;
    if (entry.priceIsSplit) return `${quoted}, if its comma does not start a new column.`;
    if (!money.ok) return `${quoted}. ${money.message}`;
    if (money.cents === null) return `${what} has no price.`;
    const onSale = yesOrNo(entry.onSale);
    if (onSale === null)
      return `Is ${what} on sale? "${clipped(entry.onSale, 40)}" is neither yes nor no.`;

    const priceCents = money.cents;
    const sizes = size ? [{ name: size, priceCents }] : [];
    return { name, category, priceCents, description, onSale: onSale ?? true, sizes };
  }

  /** Answers with what is unclear, if anything is. */
  private join(dish: ImportedDish, row: number): string | undefined {
    const key = dishKey(dish);
    const first = this.found.get(key);
    if (!first) {
      requireWithin(this.found.size + 1, LIMITS.dishes, 'dishes');
      return void this.found.set(key, { row, dish });
    }
    const joined = joinDishes(first.dish, dish);
    if (joined === 'other_price')
      return `${dish.name} is in row ${first.row} at another price. Give it a size, or another name.`;
    if (joined === 'too_many_sizes')
      return `${dish.name} can have at most ${LIMITS.choicesPerGroup} sizes.`;
    if (joined !== 'repeat') return void (first.dish = joined);
    const message = `${dish.name} repeats row ${first.row}. Left out.`;
    return void this.problems.push({ row, kind: 'left_out', message });
  }

  private askAbout({ row, name, category, size, price, ...entry }: Entry, message: string): void {
    if (size) this.incomplete.add(dishKey({ name, category }));
    const short = (text: string): string => clipped(text, 2 * LIMITS.name);
    const draft = {
      name: short(name),
      category: short(category),
      size: short(size),
      price: short(price),
      description: clipped(entry.description, LIMITS.note),
      onSale: yesOrNo(entry.onSale) !== false,
    };
    this.problems.push({ row, kind: 'unclear', message, draft });
  }
}
