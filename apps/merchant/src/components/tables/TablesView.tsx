import { router } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useEffect, useState, type ReactElement } from 'react';
import { useFloor } from '@/api/floor';
import { useIsOwner } from '@/api/store';
import { BillPane } from '@/components/bill/BillPane';
import { dropOldDrafts } from '@/components/entry/savedDrafts';
import { EmptyState, Loaded, Row } from '@/components/ui';
import { useWidthClass } from '@/theme';
import { FloorHeader } from './FloorHeader';
import { openSitting } from './links';
import { TableGrid } from './TableGrid';
import { useTiles } from './useTiles';

/** The dining room at a glance. A tablet shows the chosen party's bill beside it. */
export function TablesView(): ReactElement {
  useEffect(dropOldDrafts, []);
  const query = useFloor();
  const twoPanes = useWidthClass() === 'expanded';
  const [chosenId, choose] = useState<string>();
  const open = twoPanes ? choose : openSitting;
  const tiles = useTiles(query.data ?? [], twoPanes ? chosenId : undefined, open);
  return (
    <Loaded query={query}>
      {(floor) =>
        floor.length + query.setAside.length === 0 ? (
          <NoTables />
        ) : (
          <Row grow gap="none" align="stretch">
            <TableGrid
              tiles={tiles}
              header={<FloorHeader floor={floor} setAside={query.setAside} onOpen={open} />}
            />
            {twoPanes && <BillPane sittingId={chosenId} onShow={(next, from) => choose((now) => (now === from ? next : now))} />}
          </Row>
        )
      }
    </Loaded>
  );
}

function NoTables(): ReactElement {
  const isOwner = useIsOwner();
  return (
    <EmptyState
      icon={LayoutGrid}
      title="No tables yet"
      message={`Each table gets a running bill, and a code that guests scan to order.${isOwner ? '' : ' Ask the owner to add them.'}`}
      action={isOwner ? { label: 'Add tables', onPress: () => router.push('/tables') } : undefined}
    />
  );
}
