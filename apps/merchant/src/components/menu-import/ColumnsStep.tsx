import {
  COLUMN_ROLES,
  type ColumnChoice,
  type ColumnRole,
  type MenuPreview,
  type PreviewQuery,
} from '@roq/domain';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Button,
  Choice,
  Field,
  Icon,
  ListRow,
  Row,
  RowGroup,
  Screen,
  Sheet,
  Text,
} from '@/components/ui';
import { useOffline } from '@/state/connection';

const ROLE_NAMES: Record<ColumnRole, string> = {
  name: 'Name',
  price: 'Price',
  category: 'Category',
  description: 'Description',
  size: 'Size',
  onSale: 'On sale',
};
const NEEDED: ColumnRole[] = ['name', 'price'];

interface ColumnsStepProps {
  preview: MenuPreview;
  reading: boolean;
  failure: ReactNode;
  onRead: (query: PreviewQuery) => void;
  onStartOver: () => void;
}

export function ColumnsStep({
  preview,
  reading,
  failure,
  onRead,
  onStartOver,
}: ColumnsStepProps): ReactElement {
  const offline = useOffline();
  const [chosen, setChosen] = useState<ColumnChoice>(preview.chosenColumns);
  const [role, setRole] = useState<ColumnRole>();
  const columns = preview.columns
    .map(({ title, sample }, at) => ({
      number: at + 1,
      title: title || `Column ${at + 1}`,
      sample,
    }))
    .filter(({ number, sample }) => sample || preview.columns[number - 1]?.title);

  /** A column holds one thing, so it leaves whatever it held before. */
  function choose(picked: ColumnRole, number: number | undefined): void {
    const others = Object.entries(chosen).filter(([, column]) => column !== number);
    setChosen({ ...Object.fromEntries(others), [picked]: number });
    setRole(undefined);
  }

  function wordsFor(each: ColumnRole): string {
    const column = columns.find(({ number }) => number === chosen[each]);
    if (column) return [column.title, column.sample].filter(Boolean).join(': ');
    return NEEDED.includes(each) ? 'Choose its column' : 'None';
  }

  return (
    <Screen
      title="Match columns"
      back="/menu"
      footer={
        <>
          {failure}
          <Button
            large
            label="Check the dishes"
            loading={reading}
            disabled={offline || NEEDED.some((each) => !chosen[each])}
            onPress={() => onRead({ ...chosen, sheet: preview.sheet ?? undefined })}
          />
        </>
      }
    >
      <Text tone="quiet">Say which column is which. Only the name and the price are needed.</Text>
      {preview.sheets.length > 1 && (
        <Field label="Sheet">
          <Row wrap role="radiogroup" aria-label="Sheet">
            {preview.sheets.map((sheet) => (
              <Choice
                key={sheet}
                role="radio"
                label={sheet}
                selected={sheet === preview.sheet}
                disabled={offline || reading}
                onPress={() => onRead({ sheet })}
              />
            ))}
          </Row>
        </Field>
      )}
      <RowGroup>
        {COLUMN_ROLES.map((each) => (
          <ListRow
            key={each}
            title={ROLE_NAMES[each]}
            detail={wordsFor(each)}
            tone={NEEDED.includes(each) && !chosen[each] ? 'accent' : undefined}
            onPress={() => setRole(each)}
          />
        ))}
      </RowGroup>
      <Button variant="text" label="Start over" onPress={onStartOver} />
      {role && (
        <Sheet title={ROLE_NAMES[role]} onClose={() => setRole(undefined)}>
          <RowGroup>
            {!NEEDED.includes(role) && (
              <ListRow title="None" trailing={false} onPress={() => choose(role, undefined)} />
            )}
            {columns.map(({ number, title, sample }) => (
              <ListRow
                key={number}
                title={title}
                detail={sample}
                trailing={number === chosen[role] && <Icon glyph={Check} tone="good" />}
                onPress={() => choose(role, number)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </Screen>
  );
}
