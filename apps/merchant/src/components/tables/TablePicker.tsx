import { countOf } from '@roq/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFloor, type FloorTable } from '@/api/floor';
import { keepingOf, useStand } from '@/api/room';
import { useTicketLabel } from '@/api/tickets';
import { useStoreTime } from '@/api/time';
import { Loaded, Row, Tappable, Text } from '@/components/ui';
import { useOptionStyles } from '@/components/ui/useOptionStyles';
import { haptics } from '@/device/haptics';
import { size, space } from '@/theme';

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
  const look = useOptionStyles();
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
          <Row wrap align="stretch" role={several ? 'group' : 'radiogroup'} aria-label="Table">
            {floor.map((place) => {
              const selected = selectedIds.includes(place.table.id);
              const detail = detailOf(place);
              return (
                <Tappable
                  key={place.table.id}
                  role={several ? 'checkbox' : 'radio'}
                  aria-checked={selected}
                  disabled={disabled || (freeOnly && isTaken(place) && !selected)}
                  onPress={() => {
                    haptics.tap();
                    onPick(place);
                  }}
                  style={[
                    look.box,
                    styles.table,
                    isTaken(place) && styles.taken,
                    selected && look.chosen,
                  ]}
                >
                  <Text variant="heading" align="center" tone={isTaken(place) ? 'quiet' : 'text'}>
                    {place.table.name}
                  </Text>
                  {detail && (
                    <Text variant="caption" tone="quiet">
                      {detail}
                    </Text>
                  )}
                </Tappable>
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

const styles = StyleSheet.create({
  // Five in a row, so that a table is found where it was the last time.
  table: {
    minWidth: '18%',
    maxWidth: '100%',
    minHeight: size.mainAction,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  taken: { backgroundColor: 'transparent' },
});
