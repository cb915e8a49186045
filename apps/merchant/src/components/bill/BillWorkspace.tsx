import { isSetAside, tableLabel, type BillLine, type ItemizedBill } from '@roq/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Merge from 'lucide-react-native/icons/merge';
import { useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { useBilling, type Billing } from '@/api/billing';
import { Banner, IconButton, Loaded } from '@/components/ui';
import { BillBody } from './BillBody';
import { BillFooter } from './BillFooter';
import { BillParts } from './BillParts';
import { BillSheets } from './BillSheets';

export interface BillFrameProps {
  title: string;
  actions?: ReactNode;
  toolbar?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

type Task = 'more' | 'discount' | 'split' | 'move' | 'guests' | 'writeOff' | 'reopen' | 'several';

/** What each part of the view is handed. */
export interface BillDesk extends Billing {
  /** The one on show. A party that has not ordered has none. */
  bill: ItemizedBill | undefined;
  /** With no id, the first that is still to pay. */
  choose: (billId?: string) => void;
  /** The open sheet: a task, or the line that was tapped. */
  task: Task | BillLine | undefined;
  begin: (task?: Task | BillLine) => void;
  /** The party keeps its table after paying. */
  stillSeated: boolean;
  setStillSeated: (stays: boolean) => void;
  /** Nothing is left to do here. */
  leave: () => void;
}

interface BillWorkspaceProps {
  sittingId?: string;
  billId?: string;
  /** A screen, or a pane. */
  Frame: ComponentType<BillFrameProps>;
  /** Asks for another party in this place, or for none. */
  onShow: (sittingId?: string) => void;
}

export function BillWorkspace({
  sittingId,
  billId,
  Frame,
  onShow,
}: BillWorkspaceProps): ReactElement {
  const query = useBilling({ sittingId, billId });
  const [chosenId, choose] = useState(billId);
  // A sheet stays with the bill that it was opened on, even if that is paid meanwhile.
  const [opened, setOpened] = useState<{ task: BillDesk['task']; billId?: string }>();
  const [stillSeated, setStillSeated] = useState(false);
  if (!query.data) {
    return (
      <Frame title="Bill">
        <Loaded query={query}>{() => null}</Loaded>
      </Frame>
    );
  }

  const { sitting, bills } = query.data;
  const bill =
    bills.find(({ id }) => id === (opened?.billId ?? chosenId)) ??
    bills.find(({ state }) => state === 'open') ??
    bills.at(-1);
  const task = (opened?.billId ?? bill?.id) === bill?.id ? opened?.task : undefined;
  const begin: BillDesk['begin'] = (next) => setOpened(next && { task: next, billId: bill?.id });
  const desk = {
    ...query.data,
    bill,
    choose,
    task,
    begin,
    stillSeated,
    setStillSeated,
    leave: () => onShow(),
  };
  // Its table may have another party by now.
  const aside = sitting && isSetAside(sitting) ? 'Was ' : '';
  const title = sitting ? aside + tableLabel(sitting.table) : (bill?.heading ?? 'Bill');
  const joinedIntoId = sitting?.joinedIntoId;
  const isOpen = bill?.state === 'open' || sitting?.endedAt === null;
  return (
    <Frame
      title={title}
      actions={isOpen && <IconButton icon={Ellipsis} label="More" onPress={() => begin('more')} />}
      toolbar={bills.length > 1 && <BillParts desk={desk} />}
      footer={isOpen && <BillFooter desk={desk} />}
    >
      {joinedIntoId && (
        <Banner
          icon={Merge}
          title="This party joined another"
          action={{ label: 'Open their bill', onPress: () => onShow(joinedIntoId) }}
        />
      )}
      <BillBody desk={desk} />
      <BillSheets desk={desk} />
    </Frame>
  );
}
