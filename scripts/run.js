// Plain JavaScript with no dependencies: this runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

/** Keeps the build tools from calling their makers' services. */
export const toolEnv = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  TURBO_TELEMETRY_DISABLED: '1',
};

/**
 * Runs a command in the repository's root with its output visible, and throws if it fails.
 * @param {string} title
 * @param {string} command
 * @param {Record<string, string>} [env]
 * @returns {void}
 */
export function run(title, command, env = {}) {
  console.error(`\n> ${title}`);
  const { status } = spawnSync(command, {
    cwd: root,
    shell: true,
    // Progress goes to stderr, since `npm pack` reports its own result on stdout.
    stdio: ['ignore', 2, 2],
    env: { ...process.env, ...toolEnv, CI: '1', ...env },
  });
  if (status !== 0) throw new Error(`${title} failed. The command was: ${command}`);
}

/**
 * Runs a script's work, and ends on a failure with its message alone.
 * @param {() => unknown} work
 * @returns {Promise<void>}
 */
export async function main(work) {
  try {
    await work();
  } catch (error) {
    console.error(`\n${error instanceof Error ? error.message : error}`);
    process.exitCode = 1;
  }
}
