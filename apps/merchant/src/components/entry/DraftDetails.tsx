import type { ReactElement } from 'react';
import { useTables } from '@/api/lists';
import { TablePicker } from '@/components/tables/TablePicker';
import { Field, ListRow, RowGroup } from '@/components/ui';
import { NO_SEAT, type Draft, type Seat } from './draft';
import { DraftField } from './DraftField';
import { DueField } from './DueField';
import type { Review } from './review';
import type { Destination } from './useDestination';
import type { EditDraft } from './useDraft';

interface DraftDetailsProps {
  draft: Draft;
  destination: Destination;
  errors: Review['fieldErrors'];
  /** The order was begun from a table, which needs no choosing. */
  seated: boolean;
  edit: EditDraft;
}

/** Who the order is for. */
export function DraftDetails({
  draft,
  destination: { heading, needsTable },
  errors,
  seated,
  edit,
}: DraftDetailsProps): ReactElement | null {
  const hasTables = useTables((tables) => tables.length > 0).data;
  const frozen = draft.attempt !== null;
  const bound = { draft, edit };
  const seatAt = (seat: Seat): void => edit((now) => ({ ...now, ...seat }));

  if (draft.channel !== 'dine_in') {
    return (
      <>
        <DraftField
          {...bound}
          field="customerName"
          label="Customer's name"
          autoCapitalize="words"
          error={errors.customerName}
        />
        <DraftField {...bound} field="phone" label="Phone" inputMode="tel" error={errors.phone} />
        {draft.channel === 'delivery' && (
          <DraftField
            {...bound}
            field="deliveryAddress"
            label="Delivery address"
            error={errors.deliveryAddress}
          />
        )}
        <DueField
          dueAt={draft.dueAt}
          error={errors.dueAt}
          frozen={frozen}
          onChange={(dueAt) => edit((now) => ({ ...now, dueAt }))}
        />
      </>
    );
  }
  if (!hasTables && !heading) {
    // The draft's table may have been the store's last.
    const editName: EditDraft = (change) => edit((now) => ({ ...change(now), ...NO_SEAT }));
    return (
      <DraftField
        draft={draft}
        edit={editName}
        field="tableName"
        label="Table"
        error={errors.table ?? errors.tableId}
      />
    );
  }
  if (needsTable) {
    return (
      <Field label="Choose a table">
        <TablePicker
          disabled={frozen}
          onPick={({ table }) => seatAt({ tableId: table.id, sittingId: table.sittingId })}
        />
      </Field>
    );
  }
  return seated || !heading ? null : (
    <RowGroup>
      <ListRow
        title={heading}
        detail="Change the table"
        disabled={frozen}
        onPress={() => seatAt(NO_SEAT)}
      />
    </RowGroup>
  );
}
