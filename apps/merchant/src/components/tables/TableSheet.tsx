import { tableLabel, type Table } from '@roq/domain';
import Printer from 'lucide-react-native/icons/printer';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useStore } from '@/api/store';
import { useRotateTableCode } from '@/api/tables';
import { EditorSheet } from '@/components/forms/EditorSheet';
import { useEditor } from '@/components/forms/useEditor';
import { Column, confirm, FormField, ListRow, QrCode, RowGroup, Text } from '@/components/ui';
import { toast } from '@/lib/toast';
import { api } from '@/sync/client';
import { SEATS_FIELD, tableForm, tableValues } from './AddTablesSheet';
import { printCodes, tableCode } from './codeSheet';

export function TableSheet({
  table,
  onClose,
}: {
  table: Table;
  onClose: () => void;
}): ReactElement {
  const store = useStore();
  const rotate = useRotateTableCode(table.id);
  const label = tableLabel(table.name);
  const editor = useEditor({
    saves: 'table',
    record: table,
    schema: tableForm,
    valuesOf: tableValues,
    describe: () => ({ name: 'The name', seats: 'The number of seats' }),
    update: api.tables.update,
    remove: api.tables.remove,
    refusals: { name_taken: 'name' },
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

  function deleteTable(): Promise<void> {
    return editor.askToDelete(
      `Delete ${label}?`,
      'Its code stops working. Past orders stay in History.',
    );
  }

  return (
    <EditorSheet editor={editor} title={label} untouchedFooter={null} onClose={onClose}>
      <Column align="center">
        <QrCode value={tableCode(table)} size={180} label={`Code of ${label}`} />
        <Text selectable variant="numberSmall" tone="quiet" align="center">
          {tableCode(table)}
        </Text>
      </Column>
      <FormField
        control={editor.control}
        name="name"
        label="Name or number"
        onSubmitEditing={editor.save}
      />
      <FormField control={editor.control} {...SEATS_FIELD} onSubmitEditing={editor.save} />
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
          disabled={rotate.disabled}
          onPress={deleteTable}
        />
      </RowGroup>
    </EditorSheet>
  );
}
