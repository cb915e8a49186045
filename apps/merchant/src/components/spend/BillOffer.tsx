import { tableLabel, type QueueTicket } from '@roq/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMoney } from '@/api/store';
import { useTicketBill } from '@/api/tickets';
import { Card, Text } from '@/components/ui';
import { radius, size, space } from '@/theme';

interface BillOfferProps {
  ticket: QueueTicket;
  onUse: (cents: number) => void;
}

export function BillOffer({ ticket, onUse }: BillOfferProps): ReactElement | null {
  const { money } = useMoney();
  const bill = useTicketBill(ticket).data;
  if (!ticket.table || !bill || bill.orders === 0) return null;
  return (
    <Card tinted onPress={() => onUse(bill.totalCents)} style={styles.offer}>
      <Text variant="strong" numberOfLines={2} grow>
        Use {tableLabel(ticket.table)}&apos;s bill
      </Text>
      <Text variant="numberStrong">{money(bill.totalCents)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.control,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
});
