import { tableLabel, type Sitting } from '@roq/domain';
import type { ReactElement } from 'react';
import { useFreeTable } from '@/api/sittingActions';
import { useStoreTime } from '@/api/time';
import { openSitting } from '@/components/tables/links';
import { Button, Row, Sheet, Text } from '@/components/ui';

interface FreeTableSheetProps {
  sitting: Sitting;
  onClose: () => void;
}

/** For a party that owes nothing, so that no checkout will free its table. */
export function FreeTableSheet({ sitting, onClose }: FreeTableSheetProps): ReactElement {
  const { when } = useStoreTime();
  const leave = useFreeTable();
  const { id } = sitting;
  const label = tableLabel(sitting.table);

  function show(): void {
    onClose();
    openSitting(id);
  }

  return (
    <Sheet
      title={label}
      onClose={onClose}
      footer={
        <Row wrap>
          <Button large grow variant="outline" label="See the party" onPress={show} />
          <Button
            large
            grow
            label="Free table"
            disabled={leave.disabled}
            onPress={() => leave.run({ id })}
          />
        </Row>
      }
    >
      <Text tone="quiet">{`Seated at ${when(sitting.seatedAt)}. They owe nothing.`}</Text>
    </Sheet>
  );
}
