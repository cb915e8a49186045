import { router } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import {
  memo,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { useFloor } from '@/api/floor';
import { useIsOwner } from '@/api/store';
import { BillPane } from '@/components/bill/BillPane';
import { dropOldDrafts, useUnsentPortions } from '@/components/entry/savedDrafts';
import { EmptyState, Loaded, Row, useUnhurried } from '@/components/ui';
import { useWidthClass } from '@/theme';
import { FloorHeader } from './FloorHeader';
import { openSitting } from './links';
import { TableGrid } from './TableGrid';
import { GridTile } from './GridTile';
import { useTiles, type FloorTile } from './useTiles';
import { WalkInSheet } from './WalkInSheet';

/** The dining room at a glance. A tablet shows the chosen party's bill beside it. */
export function TablesView({ shown }: { shown: boolean }): ReactElement {
  useEffect(() => (shown ? dropOldDrafts() : undefined), [shown]);
  // It stays built while it is out of sight, but nothing stays open on it.
  const [chosenId, choose] = useState<string>();
  const [seating, setSeating] = useState(false);
  if (chosenId && !shown) choose(undefined);
  if (seating && !shown) setSeating(false);
  return (
    <>
      <Floor chosenId={chosenId} choose={choose} setSeating={setSeating} />
      {seating && <WalkInSheet onClose={() => setSeating(false)} />}
    </>
  );
}

interface FloorProps {
  chosenId: string | undefined;
  choose: Dispatch<SetStateAction<string | undefined>>;
  setSeating: (seating: boolean) => void;
}

const Floor = memo(function Floor({ chosenId, choose, setSeating }: FloorProps): ReactElement {
  const query = useFloor();
  const twoPanes = useWidthClass() === 'expanded';
  const open = twoPanes ? choose : openSitting;
  const tiles = useTiles(query.data ?? [], twoPanes ? chosenId : undefined, open);
  return useUnhurried(
    <Loaded query={query}>
      {(floor) =>
        floor.length + query.setAside.length === 0 ? (
          <NoTables />
        ) : (
          <Row grow gap="none" align="stretch">
            <TableGrid
              tiles={tiles}
              Drawing={WithUnsent}
              header={
                <FloorHeader
                  floor={floor}
                  setAside={query.setAside}
                  onOpen={open}
                  onSeat={() => setSeating(true)}
                />
              }
            />
            {twoPanes && (
              <BillPane
                sittingId={chosenId}
                onShow={(next, from) => choose((now) => (now === from ? next : now))}
              />
            )}
          </Row>
        )
      }
    </Loaded>,
  );
});

/** A round that this device has not sent comes before all else that a tile could say. */
function WithUnsent({ tile, width }: { tile: FloorTile; width: number }): ReactElement {
  const unsent = useUnsentPortions({ sittingId: tile.sittingId, tableId: tile.id });
  const drawn: FloorTile =
    unsent > 0 ? { ...tile, status: `${unsent} unsent`, tone: 'accent' } : tile;
  return <GridTile tile={drawn} width={width} />;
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
