import { routes } from '@roq/domain';
import { writeAccount } from '../accounts/sessions';
import { wholeList } from '../db/paging';
import type { Endpoints } from '../http/endpoints';
import type { Services } from '../services';
import { acceptInvite, sendInvite, withdrawInvite } from './invites';
import { describeAccount } from './me';
import { changeMember, leaveStore, memberIn, membersOf } from './members';

export function staffRoutes(api: Endpoints, services: Services): void {
  const { auth, invites, members } = routes;

  api.on(auth.me, ({ caller }) => describeAccount(services, caller));

  api.list(invites.list, 'invite');
  api.write(invites.create, (writer, { caller, body }) =>
    sendInvite(services, writer, caller, body.email),
  );
  api.write(invites.update, async (writer, { caller, params, body }) => {
    const invite = await writer.find('invite', params.id);
    return sendInvite(services, writer, caller, body.email ?? invite.email, invite);
  });
  api.write(invites.remove, (writer, { params }) => withdrawInvite(writer, params.id));
  for (const route of [invites.accept, members.create]) {
    api.on(route, (call) =>
      writeAccount(
        services,
        call,
        (transaction) => acceptInvite(services, transaction, call.caller, call.body.inviteId),
        (member) => member.storeId,
      ),
    );
  }

  api.read(members.list, async (reader) => wholeList(await membersOf(reader)));
  api.write(
    members.update,
    (writer, { params, body }) => changeMember(writer, params.id, body),
    async (reader, { id }) => ({ record: memberIn(await membersOf(reader), id) }),
  );
  api.write(members.leave, (writer, { caller }) => leaveStore(writer, caller.member.id));
  api.write(members.remove, (writer, { params }) =>
    changeMember(writer, params.id, { active: false }),
  );
}
