import { isOutdated, type QueueTicket } from '@roq/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFromNow, useToday } from '@/api/time';
import { Button } from '@/components/ui';
import { space } from '@/theme';
import { useTicketActions } from './useTicketActions';

interface RestoreButtonProps {
  ticket: QueueTicket;
  large?: boolean;
}

/** Nothing for a ticket so old that it would expire again at once. */
export function RestoreButton({ ticket, large }: RestoreButtonProps): ReactElement | null {
  const { restore, disabled } = useTicketActions();
  const today = useToday();
  if (useFromNow((now) => isOutdated(ticket, today, now))) return null;
  return (
    <Button
      large={large}
      variant="outline"
      label="Restore"
      accessibilityLabel={`Restore No. ${ticket.number}`}
      disabled={disabled}
      onPress={() => restore(ticket)}
      style={!large && styles.inRow}
    />
  );
}

const styles = StyleSheet.create({ inRow: { marginVertical: space.xs } });
