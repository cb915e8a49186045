import { canWriteOff, isCooking, type Order } from '@roq/domain';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useOrder } from '@/api/lists';
import { useAcknowledgeChanges } from '@/api/orderActions';
import { Steps } from '@/components/bill/Steps';
import { SentLineSheet } from '@/components/entry/SentLineSheet';
import { Banner, Button, Loaded, Row, Screen } from '@/components/ui';
import { useOffline } from '@/state/connection';
import { usePreferences } from '@/state/preferences';

import { CancelSheet, WriteOffSheet } from './CorrectionSheets';
import { DueTimeSheet } from './DueTimeSheet';
import { NewcomerChoice } from './NewcomerChoice';
import { OrderCard } from './OrderCard';
import { OrderTimeline } from './OrderTimeline';
import { isEditable, OrderTools, UndoButton, type OrderSheet } from './OrderTools';
import { StepButton } from './StepButton';
import { WrongTableSheet } from './WrongTableSheet';

const SHEETS = {
  cancel: CancelSheet,
  writeOff: WriteOffSheet,
  dueTime: DueTimeSheet,
  move: WrongTableSheet,
};

/** A sheet by its name, or a line's by its number. */
type Opened = OrderSheet | number;

interface PartProps {
  order: Order;
  onOpen: (sheet: Opened) => void;
}

/** An order in full, open or archived. */
export function OrderDetailScreen({ id }: { id: string }): ReactElement {
  const query = useOrder(id);
  const order = query.data;
  const [opened, open] = useState<Opened | null>(null);
  return (
    <Screen
      back="/orders"
      title={order ? `Order ${order.number}` : 'Order'}
      footer={order && !order.archivedAt && <Actions order={order} onOpen={open} />}
    >
      <Loaded query={query}>{(loaded) => <Details order={loaded} onOpen={open} />}</Loaded>
      {order && opened !== null && (
        <OpenedSheet order={order} opened={opened} onClose={() => open(null)} />
      )}
    </Screen>
  );
}

function Details({ order, onOpen }: PartProps): ReactElement {
  const lost = order.cancelReason ?? order.writeOffReason;
  return (
    <>
      {lost ? <Banner tone="late" icon={Ban} title={lost} detail="It counts in no total." /> : null}
      <OrderCard
        order={order}
        testID="order-detail"
        onLinePress={isEditable(order) ? ({ lineNo }) => onOpen(lineNo) : undefined}
      />
      {order.newcomer && isEditable(order) && <NewcomerChoice order={order} />}
      <OrderTools order={order} onOpen={onOpen} />
      <UndoButton order={order} />
      {order.changes.length > 0 && !order.archivedAt && <UnseenChanges order={order} />}
      <OrderTimeline order={order} />
      {order.steps.length > 0 && <Steps title="Steps" steps={order.steps} />}
    </>
  );
}

function UnseenChanges({ order: { id, changes } }: { order: Order }): ReactElement {
  const acknowledge = useAcknowledgeChanges(id);
  const cooks = usePreferences(({ job }) => job === 'everything' || job === 'kitchen');
  const stations = [...new Set(changes.map(({ station }) => station))].join(', ');
  const seen = {
    label: 'Seen',
    disabled: acknowledge.disabled,
    onPress: () => acknowledge.run(changes),
  };
  return (
    <Banner
      tone="accent"
      icon={Pencil}
      title="Changed after it was sent"
      detail={`Not yet seen by: ${stations}`}
      action={cooks ? seen : undefined}
    />
  );
}

function Actions({ order, onOpen }: PartProps): ReactElement {
  const offline = useOffline();
  const cancellable = isCooking(order);
  return (
    <Row wrap>
      {!order.paid && (cancellable || canWriteOff(order)) && (
        <Button
          large
          variant="danger"
          label={cancellable ? 'Cancel' : 'Write off'}
          disabled={offline}
          style={styles.correction}
          onPress={() => onOpen(cancellable ? 'cancel' : 'writeOff')}
        />
      )}
      <StepButton large grow order={order} />
    </Row>
  );
}

function OpenedSheet({
  opened,
  ...props
}: {
  order: Order;
  opened: Opened;
  onClose: () => void;
}): ReactElement {
  if (typeof opened === 'number') return <SentLineSheet {...props} lineNo={opened} />;
  const Named = SHEETS[opened];
  return <Named {...props} />;
}

// As wide for either label, so that the step beside it stays where it is.
const styles = StyleSheet.create({ correction: { minWidth: 104 } });
