import { canWriteOff, isCooking, type Order, type OrderLine } from '@roq/domain';
import Ban from 'lucide-react-native/icons/ban';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useOrder } from '@/api/lists';
import { useSpendOffer } from '@/components/spend/useSpendOffer';
import { openBill } from '@/components/tables/links';
import { Banner, Button, IconButton, Loaded, Row, Screen } from '@/components/ui';
import { useOffline } from '@/state/connection';
import { CancelSheet, RemoveLineSheet, WriteOffSheet } from './CorrectionSheets';
import { OrderCard } from './OrderCard';
import { OrderTimeline } from './OrderTimeline';
import { StepButton } from './StepButton';

type Correction = 'cancel' | 'writeOff' | OrderLine;

/** An order in full, open or archived. */
export function OrderDetailScreen({ id }: { id: string }): ReactElement {
  const query = useOrder(id);
  const order = query.data;
  const [correction, setCorrection] = useState<Correction | null>(null);
  const spend = useSpendOffer();
  return (
    <Screen
      back="/orders"
      title={order ? `Order ${order.number}` : 'Order'}
      footer={
        order &&
        !order.archivedAt && (
          <Actions order={order} onCorrect={setCorrection} onStepped={spend.afterStep} />
        )
      }
    >
      <Loaded query={query}>
        {(loaded) => <Details order={loaded} onCorrect={setCorrection} />}
      </Loaded>
      {order && (
        <CorrectionSheet order={order} kind={correction} onClose={() => setCorrection(null)} />
      )}
      {spend.sheet}
    </Screen>
  );
}

interface PartProps {
  order: Order;
  onCorrect: (correction: Correction) => void;
}

function Details({ order, onCorrect }: PartProps): ReactElement {
  const offline = useOffline();
  const { cancelReason, writeOffReason, tableId } = order;
  const lost = cancelReason ?? writeOffReason;
  const removeButton = (line: OrderLine): ReactElement => (
    <IconButton
      plain
      icon={CircleMinus}
      tone="quiet"
      label={`Remove ${line.name}`}
      disabled={offline}
      onPress={() => onCorrect(line)}
    />
  );
  return (
    <>
      {lost ? <Banner tone="late" icon={Ban} title={lost} detail="It counts in no total." /> : null}
      <OrderCard
        order={order}
        testID="order-detail"
        // Taking the last line off is cancelling.
        lineAction={isCooking(order) && order.lines.length > 1 ? removeButton : undefined}
      />
      {tableId && !order.archivedAt ? (
        <Button variant="outline" label="See the table's bill" onPress={() => openBill(tableId)} />
      ) : null}
      <OrderTimeline order={order} />
    </>
  );
}

function Actions({
  order,
  onCorrect,
  onStepped,
}: PartProps & { onStepped: (order: Order) => unknown }): ReactElement {
  const offline = useOffline();
  const cancellable = isCooking(order);
  return (
    <Row wrap>
      {(cancellable || canWriteOff(order)) && (
        <Button
          large
          variant="danger"
          label={cancellable ? 'Cancel' : 'Write off'}
          disabled={offline}
          style={styles.correction}
          onPress={() => onCorrect(cancellable ? 'cancel' : 'writeOff')}
        />
      )}
      <StepButton large grow order={order} onStepped={onStepped} />
    </Row>
  );
}

function CorrectionSheet({
  kind,
  ...props
}: {
  order: Order;
  kind: Correction | null;
  onClose: () => void;
}): ReactElement | null {
  if (kind === null) return null;
  if (kind === 'writeOff') return <WriteOffSheet {...props} />;
  if (kind === 'cancel') return <CancelSheet {...props} />;
  return <RemoveLineSheet {...props} line={kind} />;
}

// As wide for either label, so that the step beside it stays where it is.
const styles = StyleSheet.create({ correction: { minWidth: 104 } });
