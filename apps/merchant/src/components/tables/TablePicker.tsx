import type { Table } from '@roq/domain';
import type { ReactElement } from 'react';
import { useFloor } from '@/api/tables';
import { Choice, Loaded, Row, Text } from '@/components/ui';

interface TablePickerProps {
  selectedId?: string | null;
  onPick: (table: Table) => void;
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
            {floor.map(({ table, occupiedSince }) => (
              <Choice
                key={table.id}
                role="radio"
                label={table.name}
                detail={occupiedSince ? 'in use' : undefined}
                selected={table.id === selectedId}
                disabled={disabled || (freeOnly && occupiedSince !== null)}
                onPress={() => onPick(table)}
              />
            ))}
          </Row>
        </>
      )}
    </Loaded>
  );
}
