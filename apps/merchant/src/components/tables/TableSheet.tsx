import { zodResolver } from '@hookform/resolvers/zod';
import { tableLabel, type Table } from '@roq/domain';
import Printer from 'lucide-react-native/icons/printer';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from '@/api/store';
import { isNameTaken, useDeleteTable, useRenameTable, useRotateTableCode } from '@/api/tables';
import {
  Button,
  Column,
  confirm,
  FormField,
  ListRow,
  QrCode,
  RowGroup,
  Sheet,
  Text,
} from '@/components/ui';
import { toast } from '@/lib/toast';
import { tableNameForm } from './AddTablesSheet';
import { printCodes, tableCode } from './codeSheet';

export function TableSheet({
  table,
  onClose,
}: {
  table: Table;
  onClose: () => void;
}): ReactElement {
  const store = useStore();
  const rename = useRenameTable(table.id);
  const rotate = useRotateTableCode(table.id);
  const remove = useDeleteTable(table.id);
  const label = tableLabel(table.name);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(tableNameForm),
    defaultValues: { name: table.name },
  });

  const save = handleSubmit(async ({ name }) => {
    if (await rename.run(name)) onClose();
  });

  async function replaceCode(): Promise<void> {
    const agreed = await confirm({
      title: `Replace the code of ${label}?`,
      message: 'The printed one stops working, so print the new one and put it on the table.',
      confirmLabel: 'Replace',
      destructive: true,
    });
    if (agreed && (await rotate.run())) toast.success('Code replaced');
  }

  async function deleteTable(): Promise<void> {
    const agreed = await confirm({
      title: `Delete ${label}?`,
      message: 'Its code stops working. Past orders stay in History.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (agreed && (await remove.run())) onClose();
  }

  return (
    <Sheet
      title={label}
      onClose={onClose}
      dirty={formState.isDirty}
      footer={
        formState.isDirty && (
          <Button
            large
            label="Save name"
            loading={rename.pending}
            disabled={rename.disabled}
            onPress={save}
          />
        )
      }
    >
      <Column align="center">
        <QrCode value={tableCode(table)} size={180} label={`Code of ${label}`} />
        <Text selectable variant="numberSmall" tone="quiet" align="center">
          {tableCode(table)}
        </Text>
      </Column>
      <FormField
        control={control}
        name="name"
        label="Name or number"
        error={isNameTaken(rename.error) ? rename.error?.message : undefined}
        onSubmitEditing={save}
      />
      <RowGroup>
        <ListRow
          icon={Printer}
          title="Print this code"
          onPress={() => printCodes(store.name, [table])}
        />
        <ListRow
          icon={RefreshCw}
          title="Replace the code"
          disabled={rotate.disabled}
          onPress={replaceCode}
        />
        <ListRow
          icon={Trash}
          tone="late"
          title="Delete the table"
          disabled={remove.disabled}
          onPress={deleteTable}
        />
      </RowGroup>
    </Sheet>
  );
}
