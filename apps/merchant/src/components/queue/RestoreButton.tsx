import { isOutdated, type QueueTicket } from '@roq/domain';
import type { ReactElement } from 'react';
import { useFromNow, useServiceDate } from '@/api/time';
import { Button } from '@/components/ui';
import { useTicketActions } from './useTicketActions';

interface RestoreButtonProps {
  ticket: QueueTicket;
  large?: boolean;
}

/** Nothing for a ticket so old that it would expire again at once. */
export function RestoreButton({ ticket, large }: RestoreButtonProps): ReactElement | null {
  const { restore, disabled } = useTicketActions();
  const serviceDate = useServiceDate();
  if (useFromNow((now) => isOutdated(ticket, { serviceDate, now }))) return null;
  return (
    <Button
      large={large}
      variant="outline"
      label="Restore"
      accessibilityLabel={`Restore No. ${ticket.number}`}
      disabled={disabled}
      onPress={() => restore(ticket)}
    />
  );
}
