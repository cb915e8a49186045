// A real server on a fresh database, with its clock and its mail in the test's hands.
import { createApi, type Api } from '@roq/client';
import type { MerchantEvent } from '@roq/domain';
import { listen } from '@roq/stand-in';
import { pino } from 'pino';
import { readSettings, startServer, startSession, type Mail, type ServerOptions } from '../../src';
import { testEnv } from './storage';

/** A Wednesday noon in UTC. */
export const NOON = '2027-01-06T12:00:00.000Z';

export interface WorldOptions extends ServerOptions {
  /** Settings, as variables. With DATA_DIR, the world uses that database and leaves it behind. */
  env?: Record<string, string>;
  /** The default for new shops. */
  timeZone?: string;
  wrapApi?: (api: Api) => Api;
}

/** Stands still until it is moved. */
export function testClock(start = NOON) {
  let now = Date.parse(start);
  return {
    now: () => now,
    set: (instant: string) => void (now = Date.parse(instant)),
    advance: (milliseconds: number) => void (now += milliseconds),
  };
}

export async function startWorld({
  env = {},
  timeZone = 'UTC',
  wrapApi = (api) => api,
  ...options
}: WorldOptions = {}) {
  const database = env.DATA_DIR ? undefined : await testEnv();
  const clock = testClock();
  const mails: Mail[] = [];
  const mailer = { delivery: 'mail' as const, send: async (mail: Mail) => void mails.push(mail) };
  const server = await startServer(
    readSettings({ PORT: '0', RATE_LIMIT: 'off', ...database?.env, ...env }),
    {
      clock,
      log: pino({ level: 'error' }),
      schedule: false,
      mailer: env.SMTP_URL ? undefined : mailer,
      ...options,
    },
  );
  const { url } = server;
  const apiFor = (token: string | null) =>
    wrapApi(createApi({ baseUrl: () => url, token: () => token }));

  return {
    server,
    url,
    timeZone,
    clock,
    mails,
    apiFor,
    anonymous: apiFor(null),
    runJobs: server.runJobs,

    /** The newest code that was mailed to an address. */
    codeFor: (email: string) =>
      mails
        .findLast(({ to, subject }) => to === email && /^\d{6} /.test(subject))
        ?.subject.slice(0, 6),

    /** A new session, as on another device; a new account unless an address is given. */
    async signIn(email = `user-${crypto.randomUUID().slice(0, 8)}@example.com`) {
      const { token } = await startSession(server.services, email);
      return {
        email,
        token,
        api: apiFor(token),
        listen: () => listen<MerchantEvent>(url, { token }),
      };
    },

    async close() {
      await server.close();
      await database?.cleanUp();
    },
  };
}

export type World = Awaited<ReturnType<typeof startWorld>>;
