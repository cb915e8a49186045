import { notFound, routes } from '@roq/domain';
import { wholeList } from '../db/paging';
import type { Endpoints } from '../http/endpoints';
import { asPush, pushTo } from '../outbox/enqueue';
import type { Services } from '../services';
import { addPasskey, beginRegistration, beginSignIn, verifyPasskey } from './passkeys';
import { endSessions, registerDevice, startSession, writeAccount } from './sessions';
import { mailSignInCode, redeemSignInCode } from './sign-in-codes';

const PASSKEY_FIELDS = ['id', 'name', 'createdAt', 'lastUsedAt'] as const;

export function accountRoutes(api: Endpoints, services: Services): void {
  const { auth, passkeys, devices } = routes;
  const db = services.database.everyStore;

  api.on(auth.requestCode, async ({ body }) => {
    await mailSignInCode(services, body.email);
    return { delivery: services.mailer.delivery };
  });
  api.on(auth.verifyCode, async ({ body }) => {
    await redeemSignInCode(services, body.email, body.code);
    return startSession(services, body.email);
  });
  api.on(auth.signOut, async ({ caller }) => {
    await services.database.transact([], (transaction) =>
      endSessions(transaction, 'id', caller.sessionId),
    );
    return {};
  });

  api.on(passkeys.registerOptions, ({ caller }) => beginRegistration(services, caller));
  api.on(passkeys.register, (call) =>
    writeAccount(services, call, (transaction) =>
      addPasskey(services, transaction, call.caller, call.body),
    ),
  );
  api.on(passkeys.signInOptions, () => beginSignIn(services));
  api.on(passkeys.signIn, async ({ body }) =>
    startSession(services, await verifyPasskey(services, body)),
  );
  api.on(passkeys.list, async ({ caller }) =>
    wholeList(
      await db
        .selectFrom('passkeys')
        .select(PASSKEY_FIELDS)
        .where('userId', '=', caller.user.id)
        .orderBy('id')
        .execute(),
    ),
  );
  api.on(passkeys.remove, ({ caller, params }) =>
    db
      .deleteFrom('passkeys')
      .where('id', '=', params.id)
      .where('userId', '=', caller.user.id)
      .returning(PASSKEY_FIELDS)
      .executeTakeFirstOrThrow(() => notFound('passkey')),
  );

  api.on(devices.register, async ({ caller, body }) => {
    await registerDevice(services, caller, body.pushToken);
    return { ...body, relay: Boolean(services.settings.pushRelay) };
  });
  api.read(devices.testAlerts, async (reader, { caller }) => {
    const latest = await reader.db
      .selectFrom('outbox')
      .selectAll()
      .where('address', '=', `member:${caller.member.id}`)
      .where('expiresAt', '>', reader.at)
      .orderBy('id', 'desc')
      .limit(1)
      .execute();
    return { items: latest.map(asPush), nextCursor: null };
  });
  api.write(devices.testAlert, (writer, { caller }) =>
    asPush(
      pushTo(writer, `member:${caller.member.id}`, {
        title: 'Test alert',
        body: 'Alerts from the server reach this device.',
        data: { kind: 'test' },
      }),
    ),
  );
}
