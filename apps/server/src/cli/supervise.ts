// Runs the server as a child process and starts it again when it dies. The child stops when its
// channel to this process closes, so it is never left behind, however this one ends.
import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

/** The exit code by which a server tells its supervisor that a setting is wrong. */
export const MISCONFIGURED = 78;

/** On a computer with memory to spare, V8 lets garbage grow to several times the live heap. */
export const SERVER_NODE_FLAGS = ['--heap-growing-percent=30'];

const FIRST_DELAY_MS = 100;
const LONGEST_DELAY_MS = 5_000;
/** A server that lived this long was healthy, and the delay starts over. */
const HEALTHY_MS = 10_000;

/** npm and npx start us through a shell, which dies on a signal without passing it on. */
function whenLauncherEnds(stop: () => void): void {
  if (!process.env.npm_lifecycle_event) return;
  const launcher = process.ppid;
  setInterval(() => process.ppid !== launcher && stop(), 200).unref();
}

export async function supervise(): Promise<void> {
  let server: ChildProcess | undefined;
  let stopping = false;
  /** Known once a server is ready. With PORT=0, its successors must take the same one. */
  let port: string | undefined;
  let delay = FIRST_DELAY_MS;

  function stop(): void {
    stopping = true;
    if (server?.connected) server.disconnect();
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stop);
  whenLauncherEnds(stop);

  while (!stopping) {
    const started = Date.now();
    server = fork(process.argv[1]!, ['--no-restart'], {
      execArgv: [...process.execArgv, ...SERVER_NODE_FLAGS],
      env: { ...process.env, ...(port && { PORT: port }) },
    });
    server.on('message', (ready: { port: string }) => (port = ready.port));
    const [code, signal] = (await once(server, 'exit')) as [number | null, string | null];

    // A first start with a wrong setting has said so, and trying again would not help.
    if (stopping || code === 0 || (code === MISCONFIGURED && !port)) {
      process.exitCode = code === 0 ? 0 : 1;
      return;
    }
    if (Date.now() - started > HEALTHY_MS) delay = FIRST_DELAY_MS;
    console.error(`roq: The server ended (${signal ?? `code ${code}`}). Starting it again.`);
    await sleep(delay);
    delay = Math.min(delay * 2, LONGEST_DELAY_MS);
  }
}
