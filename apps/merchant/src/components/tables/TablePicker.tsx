import { countOf } from '@roq/domain';
import type { ReactElement } from 'react';
import { useFloor, type FloorTable } from '@/api/floor';
import { keepingOf, useStand } from '@/api/room';
import { useTicketLabel } from '@/api/tickets';
import { useStoreTime } from '@/api/time';
import { Choice, Loaded, Row, Text } from '@/components/ui';

interface TablePickerProps {
  selectedIds?: string[];
  onPick: (place: FloorTable) => void;
  /** More than one can be picked. */
  several?: boolean;
  /** Occupied tables stay in their places, and cannot be picked. */
  freeOnly?: boolean;
  /** The party that is choosing. Its own tables count as free. */
  sittingId?: string;
  /** The ticket or the reservation that is choosing. */
  partyId?: string;
  disabled?: boolean;
}

export function TablePicker(props: TablePickerProps): ReactElement {
  const { selectedIds = [], onPick, several, freeOnly, sittingId, partyId, disabled } = props;
  const stand = useStand();
  const labelOf = useTicketLabel();
  const { time } = useStoreTime();
  const isTaken = ({ party }: FloorTable): boolean =>
    party !== null && party.sitting.id !== sittingId;

  function detailOf(place: FloorTable): string | undefined {
    if (place.party) return isTaken(place) ? 'in use' : 'here';
    const kept = keepingOf(place.table, stand);
    if (kept?.kind === 'held')
      return kept.ticket.id === partyId ? 'theirs' : `for No. ${labelOf(kept.ticket)}`;
    if (kept) return kept.booking.id === partyId ? 'theirs' : `booked ${time(kept.booking.at)}`;
    return place.table.seats ? countOf(place.table.seats, 'seat') : undefined;
  }

  return (
    <Loaded query={useFloor()}>
      {(floor) => (
        <>
          {freeOnly && floor.every(isTaken) && (
            <Text tone="quiet">No table is free right now.</Text>
          )}
          <Row wrap role={several ? 'group' : 'radiogroup'} aria-label="Table">
            {floor.map((place) => {
              const selected = selectedIds.includes(place.table.id);
              return (
                <Choice
                  key={place.table.id}
                  role={several ? 'checkbox' : 'radio'}
                  label={place.table.name}
                  detail={detailOf(place)}
                  selected={selected}
                  disabled={disabled || (freeOnly && isTaken(place) && !selected)}
                  onPress={() => onPick(place)}
                />
              );
            })}
          </Row>
        </>
      )}
    </Loaded>
  );
}

export function toggled(ids: string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];
}
