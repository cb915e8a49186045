import { useState, type ReactElement } from 'react';
import { useAcceptInvite } from '@/api/storeActions';
import { Button, Card, Text } from '@/components/ui';
import { useAccount } from '@/state/account';
import { CreateStoreForm } from './CreateStoreForm';
import { EntryPage } from './EntryPage';
import { SignedInAs } from './SignedInAs';

/** For an account with no store: its invites first, then the form for a store of its own. */
export function FirstStoreScreen(): ReactElement {
  const invites = useAccount(({ me }) => me?.invites) ?? [];
  const [passedOver, setPassedOver] = useState<string[]>([]);
  const accept = useAcceptInvite();
  if (invites.every(({ id }) => passedOver.includes(id))) return <CreateStoreForm />;

  return (
    <EntryPage title="You are invited" lead="Join to take orders and run the queue with the team.">
      {invites.map(({ id, storeName }) => (
        <Card key={id}>
          <Text variant="eyebrow" tone="quiet">
            As staff
          </Text>
          <Text variant="heading">{storeName}</Text>
          <Button
            large
            label="Join"
            accessibilityLabel={`Join ${storeName}`}
            loading={accept.sending === id}
            disabled={accept.disabled}
            onPress={() => accept.run(id)}
          />
        </Card>
      ))}
      <Button
        variant="outline"
        label="Create my own store instead"
        onPress={() => setPassedOver(invites.map(({ id }) => id))}
      />
      <SignedInAs />
    </EntryPage>
  );
}
