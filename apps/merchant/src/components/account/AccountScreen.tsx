import CircleUser from 'lucide-react-native/icons/circle-user';
import LogOut from 'lucide-react-native/icons/log-out';
import Server from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';
import { signOut } from '@/api/account';
import { useMember } from '@/api/store';
import { Button, confirm, ListRow, RowGroup, Screen, SectionHeading } from '@/components/ui';
import { useSession } from '@/state/session';
import { InsecureNotice } from './InsecureNotice';
import { Membership } from './Membership';
import { PasskeyList } from './PasskeyList';

async function askAndSignOut(): Promise<void> {
  const agreed = await confirm({
    title: 'Sign out of this device?',
    message: 'New orders will no longer ring here.',
    confirmLabel: 'Sign out',
    destructive: true,
  });
  if (agreed) signOut();
}

export function AccountScreen(): ReactElement {
  const { email, role } = useMember();
  const serverUrl = useSession((session) => session.serverUrl);
  return (
    <Screen
      title="Account"
      back="/more"
      footer={<Button variant="danger" icon={LogOut} label="Sign out" onPress={askAndSignOut} />}
    >
      <RowGroup>
        <ListRow icon={CircleUser} title={email} detail={role === 'owner' ? 'Owner' : 'Staff'} />
        <ListRow icon={Server} title={serverUrl} detail="Server" />
      </RowGroup>
      <Membership />
      <SectionHeading title="Passkeys" />
      <InsecureNotice />
      <PasskeyList />
    </Screen>
  );
}
