// A dish whose required choices are sold out is stored as sold out, so that every reader agrees.
import { afterChoices, isUsedUp, type Availability, type OptionGroup } from '@roq/domain';
import { anyOf } from '../db/sql';
import type { StoreReader } from '../db/store-reader';

interface Optioned {
  optionGroupIds?: string[];
}

export class UsedUpGroups {
  private readonly groups: Map<string, OptionGroup>;

  constructor(groups: OptionGroup[]) {
    this.groups = new Map(groups.filter(isUsedUp).map((group) => [group.id, group]));
  }

  static async among(reader: StoreReader, dishes: Optioned[]): Promise<UsedUpGroups> {
    const ids = dishes.flatMap(({ optionGroupIds = [] }) => optionGroupIds);
    if (ids.length === 0) return new UsedUpGroups([]);
    return new UsedUpGroups(
      await reader.select('optionGroup').where('id', '=', anyOf(ids)).execute(),
    );
  }

  of({ optionGroupIds = [] }: Optioned): OptionGroup | undefined {
    return optionGroupIds.map((id) => this.groups.get(id)).find(Boolean);
  }

  /** What becomes of `wanted`, given the dish's choices. */
  allow(dish: Optioned, wanted: Availability): Availability {
    return afterChoices(wanted, this.of(dish) !== undefined);
  }
}
