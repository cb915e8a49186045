import { useState, type ReactElement } from 'react';
import { useAcceptInvite } from '@/api/storeActions';
import { Button, Card, Text } from '@/components/ui';
import { useBackStep } from '@/lib/useBackStep';
import { useAccount } from '@/state/account';
import { CreateStoreForm } from './CreateStoreForm';
import { EntryPage } from './EntryPage';
import { NoStoreNotices } from './NoStoreNotices';
import { SignedInAs } from './SignedInAs';

/** For an account with no store: its invites first, then the form for a store of its own. */
export function FirstStoreScreen(): ReactElement {
  const invites = useAccount(({ me }) => me?.invites) ?? [];
  const [passedOver, setPassedOver] = useState<string[]>([]);
  const accept = useAcceptInvite();
  const mayCreate = useAccount(({ me }) => me?.mayCreateStore ?? true);
  const creating = mayCreate && invites.every(({ id }) => passedOver.includes(id));
  const showInvites = (): void => setPassedOver([]);
  useBackStep(creating && invites.length > 0, showInvites);
  if (creating) return <CreateStoreForm onBack={invites.length > 0 ? showInvites : undefined} />;

  if (invites.length === 0) {
    return (
      <EntryPage
        title="Waiting for an invite"
        lead="Ask your store's owner to invite this address, and the invite will show here."
      >
        <NoStoreNotices />
        <SignedInAs />
      </EntryPage>
    );
  }

  return (
    <EntryPage title="You are invited" lead="Join to take orders and run the queue with the team.">
      <NoStoreNotices />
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
      {mayCreate && (
        <Button
          variant="outline"
          label="Create my own store instead"
          onPress={() => setPassedOver(invites.map(({ id }) => id))}
        />
      )}
      <SignedInAs />
    </EntryPage>
  );
}
