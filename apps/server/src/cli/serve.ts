import { execFile } from 'node:child_process';
import { constants, networkInterfaces, setPriority } from 'node:os';
import { promisify } from 'node:util';
import { pino } from 'pino';
import { scheduleDailyBackups } from '../backup/daily';
import { OperatorError } from '../operator-error';
import { version } from '../paths';
import { startServer } from '../server';
import type { Settings } from '../settings';

/** How long requests in flight get to finish. */
const STOP_DEADLINE_MS = 20_000;

function explainListenError(error: unknown, { host, port }: Settings): unknown {
  const { code, syscall } = error as NodeJS.ErrnoException;
  if (code === 'EADDRINUSE') {
    return new OperatorError(`Port ${port} is in use. Stop what is using it, or set another PORT.`);
  }
  if (syscall === 'listen' || syscall === 'getaddrinfo') {
    return new OperatorError(`Cannot listen on ${host}:${port} (${code}). Check HOST and PORT.`);
  }
  return error;
}

function announce(settings: Settings, port: string): void {
  const { host, publicUrl, databaseUrl, dataDir, smtpUrl } = settings;
  const everywhere = ['0.0.0.0', '::'].includes(host);
  const neighbours = Object.values(everywhere ? networkInterfaces() : {})
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal);
  // Passkeys work on localhost, and not on 127.0.0.1.
  const name = everywhere || host === '127.0.0.1' ? 'localhost' : host.replace(/.*:.*/, '[$&]');

  console.log(
    [
      `\nRestaurant Ordering Queue ${version} is ready.`,
      `  Open           ${publicUrl ?? `http://${name}:${port}`}/app/`,
      ...neighbours.map(({ address }) => `  Other devices  http://${address}:${port}`),
      `  Data           ${databaseUrl ? 'PostgreSQL, at DATABASE_URL' : dataDir}`,
      ...(smtpUrl ? [] : ['  Sign-in codes  are printed here until SMTP_URL is set']),
      '',
    ].join('\n'),
  );
}

/** Resolves on a signal, or when the supervisor closes its channel or dies. */
function stopRequested(): Promise<void> {
  return new Promise((resolve) => {
    for (const event of ['SIGINT', 'SIGTERM', 'disconnect']) process.on(event, () => resolve());
    if (process.send && !process.connected) resolve();
  });
}

/** In a process of its own, so that the server neither pauses nor grows. */
async function runBackupCommand(file: string): Promise<void> {
  const command = [...process.execArgv, process.argv[1]!, 'backup', file];
  const backup = promisify(execFile)(process.execPath, command);
  if (backup.child.pid) setPriority(backup.child.pid, constants.priority.PRIORITY_LOW);
  await backup.catch(({ stderr = '' }: { stderr?: string }) => {
    throw new Error(
      /^roq: (.*)/m.exec(stderr)?.[1] ?? 'It stopped early. Run "roq backup" to see why.',
    );
  });
}

export async function serve(settings: Settings): Promise<void> {
  const stop = stopRequested();
  const log = pino({ level: settings.logLevel });
  const server = await startServer(settings, { log }).catch((error: unknown) => {
    throw explainListenError(error, settings);
  });

  const port = new URL(server.url).port || '80';
  announce(settings, port);
  if (process.connected) process.send?.({ port });
  if (settings.dailyBackups) {
    scheduleDailyBackups(settings.backupDir, runBackupCommand, (failure) => {
      if (failure) log.error(`The daily backup failed: ${failure}`);
      server.services.health.backupFailure = failure;
    });
  }

  await stop;
  setTimeout(() => process.exit(1), STOP_DEADLINE_MS).unref();
  await server.close();
  process.exit(0);
}
