import { tableLabel } from '@roq/domain';
import type { ReactElement } from 'react';
import { useTables } from '@/api/lists';
import { TablePicker } from '@/components/tables/TablePicker';
import { Field, ListRow, RowGroup } from '@/components/ui';
import type { Draft } from './draft';
import { DraftField } from './DraftField';
import type { Review } from './review';
import type { EditDraft } from './useDraft';

interface DraftDetailsProps {
  draft: Draft;
  errors: Review['fieldErrors'];
  /** The order was begun from a table, which needs no choosing. */
  seated: boolean;
  edit: EditDraft;
}

/** Who the order is for. */
export function DraftDetails({
  draft,
  errors,
  seated,
  edit,
}: DraftDetailsProps): ReactElement | null {
  const tables = useTables().data ?? [];
  const table = tables.find(({ id }) => id === draft.tableId);
  const frozen = draft.attempt !== null;
  const bound = { draft, edit };
  const seatAt = (tableId: string | null): void => edit((now) => ({ ...now, tableId }));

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
        {draft.channel === 'delivery' && (
          <DraftField
            {...bound}
            field="deliveryAddress"
            label="Delivery address"
            error={errors.deliveryAddress}
          />
        )}
      </>
    );
  }
  if (tables.length === 0) {
    // The draft's table may have been the store's last.
    const editName: EditDraft = (change) => edit((now) => ({ ...change(now), tableId: null }));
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
  if (!table) {
    return (
      <Field label="Choose a table">
        <TablePicker disabled={frozen} onPick={({ table }) => seatAt(table.id)} />
      </Field>
    );
  }
  return seated ? null : (
    <RowGroup>
      <ListRow
        title={tableLabel(table.name)}
        detail="Change the table"
        disabled={frozen}
        onPress={() => seatAt(null)}
      />
    </RowGroup>
  );
}
