import type { Display } from '@roq/domain';
import Monitor from 'lucide-react-native/icons/monitor';
import { useState, type ReactElement } from 'react';
import { useRevokeDisplay } from '@/api/displays';
import { useLiveList } from '@/api/lists';
import { useStoreTime } from '@/api/time';
import {
  Button,
  confirm,
  EmptyState,
  ListRow,
  Loaded,
  RowGroup,
  Screen,
  Text,
} from '@/components/ui';
import { useOffline } from '@/state/connection';
import { NewDisplaySheet } from './NewDisplaySheet';

const ABOUT =
  'A tablet or TV at the door shows the numbers being called, who is next and the code. It sees no names, money or orders.';

function DisplayRow({ display: { id, name, createdAt } }: { display: Display }): ReactElement {
  const { dateTime } = useStoreTime();
  const revoke = useRevokeDisplay();

  async function askToRevoke(): Promise<void> {
    const agreed = await confirm({
      title: `Revoke ${name}?`,
      message: 'Every screen that uses its link stops showing the queue at once.',
      confirmLabel: 'Revoke',
      destructive: true,
    });
    if (agreed) await revoke.run(id);
  }

  return (
    <ListRow
      icon={Monitor}
      title={name}
      detail={`Added ${dateTime(createdAt)}`}
      trailing={
        <Button
          variant="danger"
          label="Revoke"
          accessibilityLabel={`Revoke ${name}`}
          disabled={revoke.disabled}
          onPress={askToRevoke}
        />
      }
    />
  );
}

export function DisplaysScreen(): ReactElement {
  const displays = useLiveList('display');
  const offline = useOffline();
  const [adding, setAdding] = useState(false);
  return (
    <Screen
      title="Door displays"
      back="/queue"
      footer={
        <Button large label="Add a display" disabled={offline} onPress={() => setAdding(true)} />
      }
    >
      <Loaded query={displays}>
        {(all) =>
          all.length === 0 ? (
            <EmptyState icon={Monitor} title="No displays yet" message={ABOUT} />
          ) : (
            <>
              <Text tone="quiet">{ABOUT}</Text>
              <RowGroup>
                {all.map((display) => (
                  <DisplayRow key={display.id} display={display} />
                ))}
              </RowGroup>
            </>
          )
        }
      </Loaded>
      {adding && <NewDisplaySheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
