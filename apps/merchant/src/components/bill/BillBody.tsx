import { type Step } from '@roq/domain';
import { router } from 'expo-router';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { useIsOwner } from '@/api/store';
import { useCanStillUndo } from '@/api/time';
import { Button, EmptyState, Row, RowGroup, SwitchRow } from '@/components/ui';
import { useOffline } from '@/state/connection';
import { BillCard } from './BillCard';
import type { BillDesk } from './BillWorkspace';
import { BillFacts, QueueParty, UndoLastStep } from './PartyFacts';
import { Steps } from './Steps';

function Tools({ desk: { bill, sitting, begin } }: { desk: BillDesk }): ReactElement {
  const offline = useOffline();
  const isOwner = useIsOwner();
  const recent = useCanStillUndo(bill?.closedAt);
  const look = { variant: 'outline', grow: true } as const;
  const tool = (label: string, task: BillDesk['task']): ReactElement => (
    <Button {...look} label={label} disabled={offline} onPress={() => begin(task)} />
  );
  return (
    <Row wrap>
      {bill?.state === 'open' && tool('Discount', 'discount')}
      {bill?.state === 'open' && tool('Split', 'split')}
      {bill?.closedAt && (isOwner || recent) && tool('Reopen', 'reopen')}
      {sitting?.endedAt === null && tool('Move', 'move')}
      {bill && (
        <Button {...look} label="Show" onPress={() => router.push(`/guest-bills/${bill.id}`)} />
      )}
    </Row>
  );
}

/** An order's ticks and states are the kitchen's story. These change what is owed. */
const ON_THE_BILL: Step['kind'][] = ['added', 'changed', 'removed', 'moved'];

export function BillBody({ desk }: { desk: BillDesk }): ReactElement {
  const { sitting, bill, orders, begin } = desk;
  const steps = [
    ...(bill?.steps ?? []),
    ...orders.flatMap((order) => order.steps.filter(({ kind }) => ON_THE_BILL.includes(kind))),
    ...(sitting?.steps ?? []),
  ];
  return (
    <>
      <BillFacts desk={desk} />
      {bill && <BillCard bill={bill} orders={orders} onLine={begin} />}
      {!bill && !sitting?.joinedIntoId && (
        <EmptyState
          icon={Utensils}
          title={sitting?.endedAt ? 'This party has left' : 'No order yet'}
          message={sitting?.endedAt ? 'It has no bill.' : 'Add a round when they are ready.'}
        />
      )}
      <Tools desk={desk} />
      {bill?.state === 'open' && sitting?.tableIds[0] && (
        <RowGroup>
          <SwitchRow
            title="Still seated after paying"
            value={desk.stillSeated}
            onChange={desk.setStillSeated}
          />
        </RowGroup>
      )}
      {sitting?.ticketIds.map((id) => (
        <QueueParty key={id} ticketId={id} />
      ))}
      <Steps steps={steps} />
      {sitting && <UndoLastStep sitting={sitting} />}
    </>
  );
}
