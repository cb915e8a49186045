import { matchesSearch, type MenuItem, type OptionGroup } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { setAvailability, useShownDish } from '@/api/availability';
import { useCategories, useMenuItems, useOptionGroups } from '@/api/lists';
import { useSetChoiceOnSale } from '@/api/menu';
import { RowGroup, SearchField, SectionHeading, Sheet, SwitchRow, Text } from '@/components/ui';
import { useOffline } from '@/state/connection';

/** A sheet's rows are all drawn at once, so the rest of a long menu is found by search. */
const MOST_LISTED = 30;

interface SoldOutSheetProps {
  stations: string[];
  /** The ids of the dishes that are being cooked, which are listed first. */
  cooking: string[];
  onClose: () => void;
}

export function SoldOutSheet({ stations, cooking, onClose }: SoldOutSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  // As they were when the sheet opened, so that no row moves.
  const [first] = useState(cooking);
  const here = (useCategories().data ?? [])
    .filter(({ station }) => stations.length === 0 || stations.includes(station ?? ''))
    .map(({ id }) => id);
  const menu = useMenuItems().data ?? [];
  const groups = useOptionGroups().data ?? [];

  const ours = query.trim() ? menu : menu.filter(({ categoryId }) => here.includes(categoryId));
  const dishes = ours
    .filter(({ name }) => matchesSearch(query, name))
    .sort((a, b) => Number(first.includes(b.id)) - Number(first.includes(a.id)));
  const used = new Set(ours.flatMap(({ optionGroupIds }) => optionGroupIds));
  const choices = groups
    .filter(({ id }) => used.has(id))
    .flatMap((group) => group.choices.map((choice) => ({ group, choice })))
    .filter(({ group, choice }) => matchesSearch(query, choice.name, group.name));

  return (
    <Sheet title="Sold out" onClose={onClose}>
      <SearchField label="Dish or choice" value={query} onChangeText={setQuery} />
      {dishes.length > 0 && (
        <RowGroup>
          {dishes.slice(0, MOST_LISTED).map((dish) => (
            <DishSwitch key={dish.id} dish={dish} />
          ))}
        </RowGroup>
      )}
      {choices.length > 0 && (
        <>
          <SectionHeading title="Choices" />
          <RowGroup>
            {choices.slice(0, MOST_LISTED).map((each) => (
              <ChoiceSwitch key={each.choice.id} {...each} />
            ))}
          </RowGroup>
        </>
      )}
      {Math.max(dishes.length, choices.length) > MOST_LISTED && (
        <Text tone="quiet">Search to find the others.</Text>
      )}
      {dishes.length + choices.length === 0 && <Text tone="quiet">No dish or choice matches.</Text>}
    </Sheet>
  );
}

const standing = (onSale: boolean): string => (onSale ? 'On sale' : 'Sold out');

function DishSwitch({ dish }: { dish: MenuItem }): ReactElement {
  const shown = useShownDish(dish);
  return (
    <SwitchRow
      title={shown.name}
      detail={standing(shown.onSale)}
      value={shown.onSale}
      disabled={useOffline()}
      onChange={(onSale) => setAvailability(shown, { onSale })}
    />
  );
}

function ChoiceSwitch({
  group,
  choice,
}: {
  group: OptionGroup;
  choice: OptionGroup['choices'][number];
}): ReactElement {
  const setOnSale = useSetChoiceOnSale(group.id, choice.id);
  const onSale = setOnSale.sending ?? choice.onSale;
  return (
    <SwitchRow
      title={choice.name}
      detail={`${group.name} · ${standing(onSale)}`}
      value={onSale}
      disabled={useOffline()}
      onChange={setOnSale.run}
    />
  );
}
