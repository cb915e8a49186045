import { countOf } from '@roq/domain';
import Ban from 'lucide-react-native/icons/ban';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Merge from 'lucide-react-native/icons/merge';
import PenLine from 'lucide-react-native/icons/pen-line';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useMergeBill } from '@/api/billActions';
import { useFreeTable } from '@/api/sittingActions';
import { ListRow, RowGroup, Sheet } from '@/components/ui';
import { addDishes } from './BillFooter';
import type { BillDesk } from './BillWorkspace';

/** What a bill needs less often. */
export function MoreSheet({ desk }: { desk: BillDesk }): ReactElement {
  const { sitting, bill, bills, begin, leave } = desk;
  const free = useFreeTable();
  const merge = useMergeBill();
  const disabled = free.disabled || merge.disabled;
  const open = bills.filter(({ state }) => state === 'open');
  const owing = bill?.state === 'open';
  // The later of two bills goes back into the earlier.
  const other = open.find(({ id }) => id !== bill?.id);
  const [into, part] = open.filter((each) => each === other || each === bill);

  function addOffMenu(): void {
    begin();
    addDishes(desk, '1');
  }

  async function setAside(id: string): Promise<void> {
    if (!(await free.run({ id, setAside: true }))) return;
    begin();
    leave();
  }

  return (
    <Sheet title="More" onClose={() => begin()}>
      <RowGroup>
        <ListRow
          icon={PenLine}
          title="Something not on the menu"
          detail="Corkage, or a dish of the day"
          onPress={addOffMenu}
        />
        {sitting && (
          <ListRow
            icon={Users}
            title="Guests"
            detail={sitting.guests ? countOf(sitting.guests, 'guest') : 'Not counted'}
            disabled={disabled}
            onPress={() => begin('guests')}
          />
        )}
        {into && part && (
          <ListRow
            icon={Merge}
            title={`Put bill ${bills.indexOf(part) + 1} back on bill ${bills.indexOf(into) + 1}`}
            disabled={disabled}
            onPress={async () => (await merge.run({ id: part.id, intoBillId: into.id })) && begin()}
          />
        )}
        {sitting?.tableIds[0] && open.length > 0 && (
          <ListRow
            icon={DoorOpen}
            title="Set aside, and free the table"
            detail="The bill stays open, above the tables"
            disabled={disabled}
            onPress={() => setAside(sitting.id)}
          />
        )}
        {owing && (
          <ListRow
            icon={Ban}
            tone="late"
            title="Write off"
            detail="Close the bill unpaid"
            disabled={disabled}
            onPress={() => begin('writeOff')}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
