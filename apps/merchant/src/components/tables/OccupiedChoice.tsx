import { tableLabel, type Table } from '@roq/domain';
import type { ReactElement } from 'react';
import { useFloor } from '@/api/floor';
import { useMoney } from '@/api/store';
import { useStoreTime } from '@/api/time';
import { ListRow, RowGroup, Sheet, Text } from '@/components/ui';
import { useOffline } from '@/state/connection';

interface OccupiedChoiceProps {
  table: Table;
  onChoose: (choice: 'join' | 'set_aside') => void;
  onClose: () => void;
}

/** Asks before guests sit at a table that is taken, so that nobody inherits a bill. */
export function OccupiedChoice({ table, onChoose, onClose }: OccupiedChoiceProps): ReactElement {
  const { money } = useMoney();
  const { when } = useStoreTime();
  const offline = useOffline();
  const party = useFloor().data?.find((place) => place.table.id === table.id)?.party;
  const owed = party?.bills.length ? money(party.owedCents) : null;
  return (
    <Sheet title={`${tableLabel(table.name)} is taken`} onClose={onClose}>
      {party && (
        <Text tone="quiet">
          {`A party has sat there since ${when(party.sitting.seatedAt)}, and owes ${owed ?? 'nothing'}.`}
        </Text>
      )}
      <RowGroup>
        <ListRow
          title="Same party"
          detail="They sit together, on one bill"
          disabled={offline}
          onPress={() => onChoose('join')}
        />
        <ListRow
          title="New party"
          detail={owed ? `The ${owed} is set aside as unpaid` : 'The last party has left'}
          disabled={offline}
          onPress={() => onChoose('set_aside')}
        />
      </RowGroup>
    </Sheet>
  );
}
