import type { ReactElement } from 'react';
import { useConnection, useConnectionStatus } from '@/state/connection';
import { Row } from './Layout';
import { StateLabel } from './StateLabel';
import { Spinner } from './States';

export const CONNECTION_LOOKS = {
  live: { label: 'Live', tone: 'good' },
  polling: { label: 'Polling', tone: 'progress' },
  offline: { label: 'Offline', tone: 'late' },
} as const;

/** How fresh the screen is, with a spinner while the server is slow to answer. */
export function ConnectionLabel(): ReactElement {
  const status = useConnectionStatus();
  const slow = useConnection(({ slowRequests }) => slowRequests > 0);
  return (
    <Row testID="connection">
      {slow && <Spinner label="Waiting for the server" />}
      <StateLabel dot {...CONNECTION_LOOKS[status]} />
    </Row>
  );
}
