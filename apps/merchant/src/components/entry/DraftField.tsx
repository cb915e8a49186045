import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from '@/components/ui';
import type { Draft } from './draft';
import type { EditDraft } from './useDraft';

interface DraftFieldProps extends TextFieldProps {
  field: 'tableName' | 'customerName' | 'phone' | 'deliveryAddress' | 'note';
  draft: Draft;
  edit: EditDraft;
}

export function DraftField({ field, draft, edit, ...input }: DraftFieldProps): ReactElement {
  return (
    <TextField
      {...input}
      value={draft[field]}
      readOnly={draft.attempt !== null}
      onChangeText={(text) => edit((now) => ({ ...now, [field]: text }))}
    />
  );
}
