import DoorOpen from 'lucide-react-native/icons/door-open';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useIsOwner, useStore } from '@/api/store';
import { useLeaveStore } from '@/api/storeActions';
import { Banner, confirm, ListRow, RowGroup } from '@/components/ui';
import { useAccount } from '@/state/account';

/** Invites from other stores, and the way out of this one that accepting them needs. */
export function Membership(): ReactElement {
  const invites = useAccount(({ me }) => me?.invites) ?? [];
  const { name } = useStore();
  const isOwner = useIsOwner();
  const leave = useLeaveStore();
  const toJoin = isOwner
    ? `ask for an invite to another address, or delete ${name} in Settings`
    : `leave ${name} first`;

  async function askToLeave(): Promise<void> {
    const agreed = await confirm({
      title: `Leave ${name}?`,
      message: 'Its orders will no longer ring on your devices. Coming back takes a new invite.',
      confirmLabel: 'Leave',
      destructive: true,
    });
    if (agreed) await leave.run();
  }

  return (
    <>
      {invites.map(({ id, storeName }) => (
        <Banner
          key={id}
          icon={Mail}
          tone="accent"
          title={`${storeName} has invited you`}
          detail={`An account belongs to one store. To join, ${toJoin}.`}
        />
      ))}
      {!isOwner && (
        <RowGroup>
          <ListRow
            icon={DoorOpen}
            tone="late"
            title="Leave this store"
            disabled={leave.disabled}
            trailing={false}
            onPress={askToLeave}
          />
        </RowGroup>
      )}
    </>
  );
}
