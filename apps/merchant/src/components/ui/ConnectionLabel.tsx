import type { ReactElement } from 'react';
import { useConnection, useConnectionStatus } from '@/state/connection';
import { useFailedLists } from '@/sync/failedLists';
import { Row } from './Layout';
import { StateLabel } from './StateLabel';
import { Spinner } from './States';

export const CONNECTION_LOOKS = {
  live: { label: 'Live', tone: 'good' },
  polling: { label: 'Polling', tone: 'progress' },
  offline: { label: 'Offline', tone: 'late' },
} as const;
const NOT_UPDATED = { label: 'Not updated', tone: 'late' } as const;

/** How fresh the screen is, with a spinner while the server is slow to answer. */
export function ConnectionLabel(): ReactElement {
  const status = useConnectionStatus();
  const slow = useConnection(({ slowRequests }) => slowRequests > 0);
  const behind = useFailedLists((types) => types.length > 0) && status !== 'offline';
  return (
    <Row testID="connection">
      {slow && <Spinner label="Waiting for the server" />}
      <StateLabel dot {...(behind ? NOT_UPDATED : CONNECTION_LOOKS[status])} />
    </Row>
  );
}
