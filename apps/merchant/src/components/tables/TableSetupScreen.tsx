import { countOf, tableLabel } from '@roq/domain';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactElement } from 'react';
import { useTables } from '@/api/lists';
import { useStore } from '@/api/store';
import {
  Button,
  CardRow,
  EmptyState,
  IconButton,
  List,
  listPadding,
  ListRow,
  Loaded,
  Row,
  Screen,
} from '@/components/ui';
import { AddTablesSheet } from './AddTablesSheet';
import { printCodes } from './codeSheet';
import { SeatsSheet } from './SeatsSheet';
import { TableSheet } from './TableSheet';

export function TableSetupScreen(): ReactElement {
  const store = useStore();
  const query = useTables();
  const [adding, setAdding] = useState(false);
  const [seating, setSeating] = useState(false);
  const [openId, setOpenId] = useState<string | null>(null);
  const tables = query.data ?? [];
  const opened = tables.find(({ id }) => id === openId);
  return (
    <Screen
      title="Tables"
      back="/more"
      scroll={false}
      actions={
        tables.length > 0 && (
          <IconButton icon={Plus} label="Add tables" onPress={() => setAdding(true)} />
        )
      }
      footer={
        tables.length > 0 && (
          <Row wrap>
            <Button
              large
              grow
              variant="outline"
              label="Set seats"
              onPress={() => setSeating(true)}
            />
            <Button
              large
              grow
              icon={Printer}
              label={`Print ${countOf(tables.length, 'code')}`}
              onPress={() => printCodes(store.name, tables)}
            />
          </Row>
        )
      }
    >
      <Loaded query={query}>
        {() =>
          tables.length === 0 ? (
            <EmptyState
              icon={LayoutGrid}
              title="No tables yet"
              message="Once you add tables, guests scan their table's code to order, so print the codes next."
              action={{ label: 'Add tables', onPress: () => setAdding(true) }}
            />
          ) : (
            <List
              data={tables}
              keyExtractor={({ id }) => id}
              contentContainerStyle={listPadding}
              renderItem={({ item, index }) => (
                <CardRow first={index === 0} last={index === tables.length - 1}>
                  <ListRow
                    icon={QrCode}
                    title={tableLabel(item.name)}
                    detail={item.seats ? countOf(item.seats, 'seat') : undefined}
                    onPress={() => setOpenId(item.id)}
                  />
                </CardRow>
              )}
            />
          )
        }
      </Loaded>
      {adding && <AddTablesSheet onClose={() => setAdding(false)} />}
      {seating && <SeatsSheet tables={tables} onClose={() => setSeating(false)} />}
      {opened && <TableSheet table={opened} onClose={() => setOpenId(null)} />}
    </Screen>
  );
}
