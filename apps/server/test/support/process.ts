// The `roq` command as a real process, for tests that signal it, kill it or read what it prints.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const path = (file: string) => fileURLToPath(new URL(file, import.meta.url));

/** The root's scripts build first and set TEST_BUILD, since the bundle starts much sooner. */
const ROQ = process.env.TEST_BUILD
  ? [process.execPath, path('../../dist/roq.js')]
  : [process.execPath, '--import', 'tsx', path('../../src/cli/roq.ts')];

interface Options {
  /** The program and its first arguments. */
  command?: string[];
  cwd?: string;
}

export type Roq = ReturnType<typeof roq>;

export function roq(args: string[], env: Record<string, string>, options: Options = {}) {
  const { command = ROQ, cwd } = options;
  const child = spawn(command[0]!, [...command.slice(1), ...args], {
    cwd,
    // No setting of the developer's own, such as DATABASE_URL, reaches the process.
    env: { PATH: process.env.PATH, HOME: process.env.HOME, PORT: '0', RATE_LIMIT: 'off', ...env },
  });
  let output = '';
  let listeners: (() => boolean)[] = [];
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => {
      output += text;
      listeners = listeners.filter((found) => !found());
    });
  }

  /** Resolves once the process and all that it started have ended. */
  const ended = once(child, 'close').then(([code]) => ({ code: code as number | null, output }));

  /** Waits for the pattern in the output, and answers with its first group. */
  function printed(pattern: RegExp) {
    return new Promise<string>((resolve, reject) => {
      const found = () => {
        const match = pattern.exec(output);
        if (match) resolve(match[1] ?? match[0]);
        return match !== null;
      };
      if (!found()) listeners.push(found);
      void ended.then(() => reject(new Error(`roq ended without printing ${pattern}:\n${output}`)));
    });
  }

  return {
    pid: child.pid!,
    ended,
    printed,
    output: () => output,
    url: async () => `http://127.0.0.1:${await printed(/Open +http:\/\/localhost:(\d+)/)}`,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
