import type { ReactElement } from 'react';
import { signOut } from '@/api/account';
import { Button, Row, Text } from '@/components/ui';
import { useAccount } from '@/state/account';

export function SignedInAs(): ReactElement {
  const email = useAccount(({ me }) => me?.user.email);
  return (
    <Row>
      <Text variant="caption" tone="quiet" grow>
        {email}
      </Text>
      <Button variant="text" label="Sign out" onPress={signOut} />
    </Row>
  );
}
