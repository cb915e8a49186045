// A dish's sizes are a required option group of its own, priced from the cheapest.
import {
  LIMITS,
  nameKey,
  OWN_SIZES,
  Refusal,
  type DishPlan,
  type MenuItem,
  type OptionChoice,
  type OptionGroup,
  type WholeMenu,
} from '@roq/domain';
import { newId } from '../db/ids';
import { requireWithin } from '../db/limits';
import type { StoreWriter } from '../db/store-writer';
import type { BulkChanges } from './bulk-changes';

type Pricing = Pick<MenuItem, 'priceCents' | 'optionGroupIds'>;

/** At their whole prices. A size that the file leaves out stays, and so does what is sold out. */
function allSizes({ incoming, current, sizeGroup }: DishPlan): OptionChoice[] {
  const unplaced = new Map(incoming.sizes.map((size) => [nameKey(size.name), size]));
  const kept = (sizeGroup?.choices ?? []).map((choice) => {
    const size = unplaced.get(nameKey(choice.name));
    unplaced.delete(nameKey(choice.name));
    const priceCents = size?.priceCents ?? choice.priceCents + (current?.priceCents ?? 0);
    return { ...choice, priceCents };
  });
  const usual =
    !sizeGroup && incoming.sizes.find((size) => size.priceCents === incoming.priceCents);
  const added = [...unplaced.values()].map((size) => ({
    id: newId(),
    name: size.name,
    priceCents: size.priceCents,
    onSale: size.onSale ?? true,
    isDefault: size === usual,
  }));
  return [...kept, ...added];
}

export class SizeGroups {
  /** Every group as it now stands. */
  readonly groups: Map<string, OptionGroup>;
  private readonly names: Set<string>;
  /** By name. A deleted dish leaves its sizes behind, and takes them up when it is imported again. */
  private readonly unused: Map<string, OptionGroup>;
  private readonly dishCounts = new Map<string, number>();

  constructor(
    private readonly writer: StoreWriter,
    private readonly changes: BulkChanges<'optionGroup'>,
    menu: WholeMenu,
  ) {
    this.groups = new Map(menu.groups.map((group) => [group.id, group]));
    this.names = new Set(menu.groups.map(({ name }) => nameKey(name)));
    for (const id of menu.dishes.flatMap(({ optionGroupIds }) => optionGroupIds))
      this.dishCounts.set(id, (this.dishCounts.get(id) ?? 0) + 1);
    const unused = menu.groups.filter(({ id }) => !this.dishCounts.has(id));
    this.unused = new Map(unused.map((group) => [group.name, group]));
  }

  /** Saves the dish's sizes, and answers with what the dish itself must then hold. */
  price(plan: DishPlan): Pricing {
    const { incoming, current, sizeGroup } = plan;
    const ids = current?.optionGroupIds ?? [];
    if (current && plan.priceChanges.length === 0)
      return { priceCents: current.priceCents, optionGroupIds: ids };
    if (plan.sizes.length === 0) return { priceCents: incoming.priceCents, optionGroupIds: ids };

    const sizes = allSizes(plan);
    const priceCents = Math.min(...sizes.map((size) => size.priceCents));
    const choices = sizes.map((size) => ({ ...size, priceCents: size.priceCents - priceCents }));
    const { id } = this.groupWith(choices, plan);
    const optionGroupIds = sizeGroup
      ? ids.map((each) => (each === sizeGroup.id ? id : each))
      : [id, ...ids];
    if (
      choices.length > LIMITS.choicesPerGroup ||
      optionGroupIds.length > LIMITS.optionGroupsPerDish
    )
      throw new Refusal('limit_reached', `${incoming.name} would have too many sizes or options.`);
    return { priceCents, optionGroupIds };
  }

  private groupWith(choices: OptionChoice[], { incoming, sizeGroup }: DishPlan): OptionGroup {
    if (sizeGroup?.choices.length === choices.length) {
      const { choices: before } = sizeGroup;
      if (choices.every(({ priceCents }, at) => priceCents === before[at]?.priceCents))
        return sizeGroup;
    }
    if (sizeGroup && this.dishCounts.get(sizeGroup.id) === 1)
      return this.keep(this.changes.update(sizeGroup, { choices }));

    const leftBehind = this.unused.get(OWN_SIZES + incoming.name);
    const fields = {
      minChoices: 1,
      maxChoices: 1,
      choices: choices.map((choice) => ({ ...choice, id: newId() })),
    };
    if (leftBehind && this.unused.delete(leftBehind.name))
      return this.keep(this.changes.update(leftBehind, fields));

    // A group that other dishes share keeps their prices, so this dish gets one of its own.
    requireWithin(this.groups.size + 1, LIMITS.optionGroups, 'option groups');
    return this.keep(
      this.writer.insert('optionGroup', {
        ...fields,
        name: this.freeName(incoming.name),
      }),
    );
  }

  private keep(group: OptionGroup): OptionGroup {
    this.groups.set(group.id, group);
    return group;
  }

  private freeName(dishName: string): string {
    const roomForNumber = 5;
    const plain = [...(OWN_SIZES + dishName)]
      .slice(0, LIMITS.name - roomForNumber)
      .join('')
      .trim();
    let name = plain;
    for (let nth = 2; this.names.has(nameKey(name)); nth++) name = `${plain} ${nth}`;
    this.names.add(nameKey(name));
    return name;
  }
}
