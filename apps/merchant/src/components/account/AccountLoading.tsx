import type { ReactElement } from 'react';
import { signOut, useMeQuery } from '@/api/account';
import { Button, Column, ErrorState, LoadingState } from '@/components/ui';
import { EntryPage } from './EntryPage';

/** Between signing in and learning whose account it is. */
export function AccountLoading(): ReactElement {
  const { error, refetch } = useMeQuery();
  if (!error) return <LoadingState />;
  return (
    <EntryPage title="Almost there">
      <Column>
        <ErrorState message={error.message} onRetry={refetch} />
        <Button variant="text" label="Sign out" onPress={signOut} />
      </Column>
    </EntryPage>
  );
}
