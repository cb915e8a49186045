import type { Invite, Member } from '@roq/domain';
import Send from 'lucide-react-native/icons/send';
import UserMinus from 'lucide-react-native/icons/user-minus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useLiveList } from '@/api/lists';
import { useEndMembership, useRenewInvite, useWithdrawInvite } from '@/api/settings';
import { useMember } from '@/api/store';
import { useFromNow, useStoreTime } from '@/api/time';
import {
  Button,
  confirm,
  IconButton,
  ListRow,
  Loaded,
  Row,
  RowGroup,
  Screen,
  SectionHeading,
} from '@/components/ui';
import { toast } from '@/lib/toast';
import { NewInviteSheet } from './NewInviteSheet';

const MAIL_FAILED = 'The mail was not sent. Check the address, or tell them to sign in with it.';

export function StaffScreen(): ReactElement {
  const [inviting, setInviting] = useState(false);
  const invites = useLiveList('invite').data ?? [];
  return (
    <Screen
      title="Staff"
      back="/settings"
      footer={<Button large label="Invite someone" onPress={() => setInviting(true)} />}
    >
      <Loaded query={useLiveList('member')}>
        {(members) => (
          <>
            <SectionHeading title="The team" count={members.length} />
            <RowGroup>
              {members.map((member) => (
                <MemberRow key={member.id} member={member} />
              ))}
            </RowGroup>
          </>
        )}
      </Loaded>
      {invites.length > 0 && (
        <>
          <SectionHeading title="Invites" count={invites.length} />
          <RowGroup>
            {invites.map((invite) => (
              <InviteRow key={invite.id} invite={invite} />
            ))}
          </RowGroup>
        </>
      )}
      {inviting && <NewInviteSheet onClose={() => setInviting(false)} />}
    </Screen>
  );
}

function MemberRow({ member: { id, email, role } }: { member: Member }): ReactElement {
  const isMe = useMember().id === id;
  const remove = useEndMembership();

  async function removeMember(): Promise<void> {
    const agreed = await confirm({
      title: 'Remove from the team?',
      message: `${email} is signed out at once, and gets no more alerts.`,
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (agreed) await remove.run(id);
  }

  return (
    <ListRow
      title={email}
      detail={`${role === 'owner' ? 'Owner' : 'Staff'}${isMe ? ' · you' : ''}`}
      trailing={
        !isMe && (
          <IconButton
            plain
            icon={UserMinus}
            tone="late"
            label={`Remove ${email}`}
            disabled={remove.disabled}
            onPress={removeMember}
          />
        )
      }
    />
  );
}

function InviteRow({ invite }: { invite: Invite }): ReactElement {
  const { id, email, expiresAt, mailFailed } = invite;
  const { dateTime } = useStoreTime();
  const expired = useFromNow((now) => Date.parse(expiresAt) <= now);
  const renew = useRenewInvite();
  const withdraw = useWithdrawInvite();
  return (
    <ListRow
      title={email}
      tone={mailFailed && !expired ? 'late' : undefined}
      detail={expired ? 'Expired' : mailFailed ? MAIL_FAILED : `Valid until ${dateTime(expiresAt)}`}
      trailing={
        <Row gap="none">
          <IconButton
            plain
            icon={Send}
            label={`Send the invite to ${email} again`}
            disabled={renew.disabled}
            onPress={async () => (await renew.run(id)) && toast.success('Invite renewed')}
          />
          <IconButton
            plain
            icon={X}
            label={`Withdraw the invite to ${email}`}
            disabled={withdraw.disabled}
            onPress={async () => (await withdraw.run(id)) && toast.success('Invite withdrawn')}
          />
        </Row>
      }
    />
  );
}
