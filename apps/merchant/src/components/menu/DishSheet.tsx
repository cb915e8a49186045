import { isPublic, type MenuItem } from '@roq/domain';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Utensils from 'lucide-react-native/icons/utensils';
import { Fragment, type ReactElement } from 'react';
import { z } from 'zod';
import { setAvailability, useShownDish } from '@/api/availability';
import { useOptionGroups } from '@/api/lists';
import { useDuplicateDish } from '@/api/menu';
import { useIsOwner, useMoney } from '@/api/store';
import { EditorSheet } from '@/components/forms/EditorSheet';
import { typedPortions } from '@/components/forms/typedNumbers';
import { useEditor } from '@/components/forms/useEditor';
import { ChoiceLine } from '@/components/options/ChoiceLine';
import {
  Button,
  FormField,
  ListRow,
  Row,
  RowGroup,
  SectionHeading,
  SwitchRow,
  Text,
} from '@/components/ui';
import { haptics } from '@/device/haptics';
import { toast } from '@/lib/toast';
import { useOffline } from '@/state/connection';
import { api } from '@/sync/client';
import { AvailabilityLabel } from './AvailabilityLabel';
import { OrdersHoldingList } from './OrdersHolding';

const countSchema = z.object({ stock: typedPortions });

interface DishSheetProps {
  dish: MenuItem;
  onClose: () => void;
}

/** What anyone on the floor may do to a dish, and the owner's way to the rest. */
export function DishSheet({ dish: saved, onClose }: DishSheetProps): ReactElement {
  const dish = useShownDish(saved);
  const offline = useOffline();
  const isOwner = useIsOwner();
  const { money } = useMoney();
  const editor = useEditor({
    update: api.menuItems.update,
    saves: 'menuItem',
    record: saved,
    schema: countSchema,
    valuesOf: (counted) => ({ stock: String(counted?.stock ?? '') }),
    describe: ({ stock }) => ({ stock: ['The portion count', stock || 'not counted'] }),
  });

  function restUntilNextDay(): void {
    haptics.tap();
    void setAvailability(dish, { untilNextOpeningDay: true });
    if (!editor.dirty) onClose();
  }

  return (
    <EditorSheet
      editor={editor}
      title={dish.name}
      action={{ label: 'Save count' }}
      untouchedFooter={isOwner && <OwnerActions dish={dish} onLeave={onClose} />}
      onClose={onClose}
    >
      <Row wrap>
        <Text variant="numberStrong">{money(dish.priceCents)}</Text>
        <AvailabilityLabel dish={dish} />
      </Row>
      <RowGroup>
        <SwitchRow
          icon={Utensils}
          title="On sale"
          value={dish.onSale}
          disabled={offline}
          onChange={(onSale) => setAvailability(dish, { onSale })}
        />
        {dish.backOnSaleAt === null && isPublic(dish) && (
          <ListRow
            icon={Sunrise}
            title="Off until the next opening day"
            detail="It comes back on sale by itself."
            disabled={offline}
            trailing={false}
            onPress={restUntilNextDay}
          />
        )}
      </RowGroup>
      <FormField
        control={editor.control}
        name="stock"
        label="Portions left"
        placeholder="Not counted"
        hint="Each order counts down, and at 0 the dish sells out."
        mono
        inputMode="numeric"
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={editor.save}
      />
      <OrdersHoldingList dishId={dish.id} onPress={onClose} />
      <DishChoices groupIds={dish.optionGroupIds} />
    </EditorSheet>
  );
}

function DishChoices({ groupIds }: { groupIds: string[] }): ReactElement[] {
  const groups = useOptionGroups((all) => all.filter(({ id }) => groupIds.includes(id))).data ?? [];
  return groups.map(({ id, name, choices }) => (
    <Fragment key={id}>
      <SectionHeading title={name} />
      <RowGroup>
        {choices.map((choice) => (
          <ChoiceLine key={choice.id} groupId={id} choice={choice} />
        ))}
      </RowGroup>
    </Fragment>
  ));
}

function OwnerActions({ dish, onLeave }: { dish: MenuItem; onLeave: () => void }): ReactElement {
  const duplicate = useDuplicateDish();

  function edit(id: string): void {
    onLeave();
    router.push(`/dishes/${id}`);
  }

  async function editCopy(): Promise<void> {
    const copy = await duplicate.run(dish.id);
    if (!copy) return;
    toast.success('Copied', { detail: 'Customers see the copy once you switch it on.' });
    edit(copy.id);
  }

  return (
    <Row wrap>
      <Button
        grow
        large
        variant="outline"
        icon={Copy}
        label="Duplicate"
        loading={duplicate.pending}
        disabled={duplicate.disabled}
        onPress={editCopy}
      />
      <Button grow large icon={Pencil} label="Edit dish" onPress={() => edit(dish.id)} />
    </Row>
  );
}
