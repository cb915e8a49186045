import type { ReactElement } from 'react';
import { useFloor, type FloorTable } from '@/api/tables';
import { Choice, Loaded, Row, Text } from '@/components/ui';

interface TablePickerProps {
  selectedId?: string | null;
  onPick: (bill: FloorTable) => void;
  /** Occupied tables stay in their places, and cannot be picked. */
  freeOnly?: boolean;
  disabled?: boolean;
}

export function TablePicker({
  selectedId,
  onPick,
  freeOnly,
  disabled,
}: TablePickerProps): ReactElement {
  return (
    <Loaded query={useFloor()}>
      {(floor) => (
        <>
          {freeOnly && floor.every(({ occupiedSince }) => occupiedSince) && (
            <Text tone="quiet">No table is free right now.</Text>
          )}
          <Row wrap role="radiogroup" aria-label="Table">
            {floor.map((bill) => (
              <Choice
                key={bill.table.id}
                role="radio"
                label={bill.table.name}
                detail={bill.occupiedSince ? 'in use' : undefined}
                selected={bill.table.id === selectedId}
                disabled={disabled || (freeOnly && bill.occupiedSince !== null)}
                onPress={() => onPick(bill)}
              />
            ))}
          </Row>
        </>
      )}
    </Loaded>
  );
}
