import type { ReactElement } from 'react';
import { useTables } from '@/api/lists';
import { TablePicker } from '@/components/tables/TablePicker';
import { Field, TextField } from '@/components/ui';
import type { Draft } from './draft';
import type { Review } from './review';
import type { EditDraft } from './useDraft';

interface DraftDetailsProps {
  draft: Draft;
  errors: Review['fieldErrors'];
  /** The order was begun from a table, which needs no choosing. */
  seated: boolean;
  edit: EditDraft;
}

/** Who the order is for, and the note for the kitchen. */
export function DraftDetails({ draft, errors, seated, edit }: DraftDetailsProps): ReactElement {
  const hasTables = useTables((tables) => tables.length > 0).data;
  const frozen = draft.attempt !== null;
  const bind = (field: 'tableName' | 'customerName' | 'deliveryAddress' | 'note'): object => ({
    value: draft[field],
    readOnly: frozen,
    error: errors[field === 'tableName' ? 'table' : field],
    onChangeText: (text: string) => edit((now) => ({ ...now, [field]: text })),
  });
  const dineIn = draft.channel === 'dine_in';
  return (
    <>
      {dineIn && !hasTables && <TextField label="Table" {...bind('tableName')} />}
      {dineIn && hasTables && (!seated || errors.tableId) && (
        <Field label="Table" error={errors.tableId}>
          <TablePicker
            selectedId={draft.tableId}
            disabled={frozen}
            onPick={({ id }) => edit((now) => ({ ...now, tableId: id }))}
          />
        </Field>
      )}
      {!dineIn && (
        <TextField label="Customer's name" autoCapitalize="words" {...bind('customerName')} />
      )}
      {draft.channel === 'delivery' && (
        <TextField label="Delivery address" {...bind('deliveryAddress')} />
      )}
      <TextField label="Note for the kitchen" {...bind('note')} />
    </>
  );
}
