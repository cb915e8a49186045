import { sumOf, tableLabel } from '@roq/domain';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import type { FloorTable, SeatedParty } from '@/api/floor';
import { useMoney } from '@/api/store';
import { useStoreTime } from '@/api/time';
import { Button, Column, ListRow, Row, RowGroup, Text } from '@/components/ui';
import { useOffline } from '@/state/connection';

interface FloorHeaderProps {
  floor: FloorTable[];
  setAside: SeatedParty[];
  onOpen: (sittingId: string) => void;
  onSeat: () => void;
}

/** Above the tiles: who still owes with no table, and how full the room is. */
export function FloorHeader({ floor, setAside, onOpen, onSeat }: FloorHeaderProps): ReactElement {
  const { money } = useMoney();
  const { when } = useStoreTime();
  const offline = useOffline();
  const seated = floor.flatMap(({ party }) => party ?? []);
  const owed = sumOf([...new Set(seated), ...setAside], ({ owedCents }) => owedCents);
  return (
    <Column gap="none">
      {setAside.length > 0 && (
        <RowGroup>
          {setAside.map(({ sitting, bills, owedCents }) => (
            <ListRow
              key={sitting.id}
              tone={bills.length > 0 ? 'late' : undefined}
              title={bills.length > 0 ? 'Set aside, unpaid' : 'Set aside'}
              detail={`Was at ${tableLabel(sitting.table)} · since ${when(sitting.seatedAt)}`}
              trailing={<Text variant="numberStrong">{money(owedCents)}</Text>}
              onPress={() => onOpen(sitting.id)}
            />
          ))}
        </RowGroup>
      )}
      <Row gap="none">
        <Text grow role="heading" aria-level={2} variant="eyebrow" tone="quiet">
          {`${seated.length} of ${floor.length} seated · ${money(owed)} open`}
        </Text>
        <Button
          variant="text"
          icon={UserPlus}
          label="Seat"
          accessibilityLabel="Seat guests"
          disabled={offline}
          onPress={onSeat}
        />
      </Row>
    </Column>
  );
}
