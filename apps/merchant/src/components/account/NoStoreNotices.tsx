import DoorOpen from 'lucide-react-native/icons/door-open';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui';
import { useAccount } from '@/state/account';

/** Why an account that expected a store has none. */
export function NoStoreNotices(): ReactElement {
  const me = useAccount((account) => account.me);
  const former = me?.formerStore;
  return (
    <>
      {former?.reason === 'removed' && (
        <Banner
          icon={DoorOpen}
          title={`You were removed from ${former.name}`}
          detail="To go back, ask its owner for a new invite."
        />
      )}
      {former?.reason === 'deleted' && (
        <Banner icon={DoorOpen} title={`${former.name} was deleted by its owner`} />
      )}
      {me?.expiredInvites?.map(({ id, storeName }) => (
        <Banner
          key={id}
          icon={MailX}
          tone="accent"
          title={`Your invite to ${storeName} has expired`}
          detail="Ask its owner to send it again."
        />
      ))}
    </>
  );
}
