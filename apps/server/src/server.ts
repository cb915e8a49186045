import type { AddressInfo } from 'node:net';
import { pino, type Logger } from 'pino';
import { Callers } from './http/callers';
import { addAreas } from './areas';
import { systemClock, type Clock } from './clock';
import { Database } from './db/database';
import { Health } from './db/health';
import type { Transaction } from './db/transaction';
import { createApp } from './http/app';
import { Endpoints } from './http/endpoints';
import { RateLimits } from './http/rate-limits';
import { Scheduler } from './jobs/scheduler';
import { createMailer, type Mailer } from './mail/mailer';
import { consoleDir } from './paths';
import { Dispatch } from './push/dispatch';
import type { LocalPushGateway } from './push/local-gateway';
import { LineWatch } from './queue/line-watch';
import { fanOut } from './broadcast/fan-out';
import { Hub, TRY_AGAIN } from './realtime/hub';
import type { Notice } from './db/notices';
import { Peers } from './realtime/peers';
import { serveSocket } from './realtime/socket';
import { SocketCaps } from './realtime/socket-caps';
import type { Services } from './services';
import type { Settings } from './settings';
import { openStorage, type Storage } from './storage/open';

export interface ServerOptions {
  clock?: Clock;
  log?: Logger;
  mailer?: Mailer;
  /** The web build to serve, if not the app's own. */
  consoleDir?: string;
  /** Whoever opened it closes it. */
  storage?: Storage;
  /** False leaves timed work to `runJobs`, for a test that moves the clock itself. */
  schedule?: boolean;
}

export interface Server {
  url: string;
  services: Services;
  pushGateway: LocalPushGateway;
  /** Does all timed work that is due, and delivers what the outbox owes. */
  runJobs(): Promise<void>;
  /** Finishes the requests in flight first. */
  close(): Promise<void>;
}

export async function startServer(
  settings: Settings,
  options: ServerOptions = {},
): Promise<Server> {
  const {
    clock = systemClock,
    log = pino({ level: settings.logLevel }),
    mailer = createMailer(settings),
    storage = await openStorage(settings, log),
  } = options;
  let localUrl = '';

  const database = new Database(storage.pool, clock, {
    relaysPushes: Boolean(settings.pushRelay),
    committed,
  });
  const publicUrl = (): string => settings.publicUrl ?? localUrl;
  const health = new Health(settings, database);
  const services: Services = { settings, clock, log, database, health, mailer, publicUrl };

  const hub = new Hub();
  const lines = new LineWatch(services, hub);
  const deliverHere = (notices: Notice[]): void =>
    notices.forEach((notice) => fanOut(hub, lines, notice));
  const peers = settings.databaseUrl
    ? new Peers(
        settings.databaseUrl,
        { notices: deliverHere, missed: () => hub.closeAll(TRY_AGAIN) },
        log,
      )
    : undefined;
  const dispatch = new Dispatch(services);
  const scheduler = new Scheduler(services, dispatch, storage);

  function committed({ notices, messages }: Transaction): void {
    deliverHere(notices);
    peers?.publish(notices);
    dispatch.committed(messages);
  }

  const app = await createApp(services, options.consoleDir ?? consoleDir);
  const callers = new Callers(services);
  await serveSocket(app, hub, callers, new SocketCaps(settings.rateLimit));
  const limits = await RateLimits.create(app, settings.rateLimit);
  addAreas(app, new Endpoints(app, services, callers, limits), services);

  async function close(): Promise<void> {
    await app.close();
    await scheduler.stop();
    await peers?.stop();
    if (!options.storage) await storage.close();
  }

  try {
    await peers?.start();
    await app.listen({
      port: settings.port,
      host: settings.host,
      listenTextResolver: (address) => `Listening at ${address}`,
    });
  } catch (error) {
    await close();
    throw error;
  }
  const { port } = app.server.address() as AddressInfo;
  localUrl = `http://localhost:${port}`;
  if (options.schedule !== false) scheduler.start();

  const host = ['0.0.0.0', '::'].includes(settings.host) ? '127.0.0.1' : settings.host;
  const url = `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
  return {
    url,
    services,
    pushGateway: dispatch.localGateway,
    runJobs: () => scheduler.runDue(),
    close,
  };
}
