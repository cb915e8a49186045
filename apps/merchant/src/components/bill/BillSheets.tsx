import type { ReactElement } from 'react';
import { BillLineSheet } from './BillLineSheet';
import type { BillDesk } from './BillWorkspace';
import { ReopenSheet, WriteOffSheet } from './ClosingSheets';
import { ReductionSheet } from './ReductionSheet';
import { GuestsSheet } from './GuestsSheet';
import { MoreSheet } from './MoreSheet';
import { MoveSheet } from './MoveSheet';
import { SplitSheet } from './SplitSheet';

export function BillSheets({ desk }: { desk: BillDesk }): ReactElement | null {
  const { task, begin, sitting, orders, bill } = desk;
  const onClose = (): void => begin();
  if (task === 'more') return <MoreSheet desk={desk} />;
  if (sitting && task === 'move') {
    return <MoveSheet sitting={sitting} orders={orders} onClose={onClose} onEmptied={desk.leave} />;
  }
  if (sitting && task === 'guests') return <GuestsSheet sitting={sitting} onClose={onClose} />;
  if (!bill) return null;
  if (task === 'discount') return <ReductionSheet bill={bill} onClose={onClose} />;
  if (task === 'split') return <SplitSheet bill={bill} desk={desk} />;
  if (task === 'writeOff') return <WriteOffSheet bill={bill} desk={desk} />;
  if (task === 'reopen') return <ReopenSheet bill={bill} onClose={onClose} />;
  if (typeof task !== 'object') return null;
  const order = orders.find(({ id }) => id === task.orderId);
  return order ? <BillLineSheet bill={bill} order={order} line={task} onClose={onClose} /> : null;
}
