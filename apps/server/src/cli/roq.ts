#!/usr/bin/env node
// The `roq` command. Each command loads its own code, which keeps the supervisor small.
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { OperatorError, ShortageError } from '../operator-error';
import { version } from '../paths';
import type { Settings } from '../settings';
import { HELP } from './help';
import { MISCONFIGURED, supervise } from './supervise';

const OPTIONS = {
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean', short: 'v' },
  replace: { type: 'boolean' },
  'no-restart': { type: 'boolean' },
} as const;

async function settings(): Promise<Settings> {
  const { readSettings } = await import('../settings');
  return readSettings(process.env);
}

function misuse(problem: string): OperatorError {
  return new OperatorError(`${problem}. See "roq --help".`);
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: OPTIONS,
    allowPositionals: true,
    strict: false,
  });
  const unknown = Object.keys(values).find((option) => !(option in OPTIONS));
  if (unknown) throw misuse(`There is no option "${unknown}"`);
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(version);

  const [command = 'serve', ...files] = positionals;
  if (files.length > (command === 'serve' ? 0 : 1)) throw misuse('There are too many arguments');
  const file = files[0] && resolve(files[0]);

  switch (command) {
    case 'serve': {
      if (!values['no-restart']) return supervise();
      const { serve } = await import('./serve');
      return serve(await settings());
    }
    case 'backup': {
      const { backUp } = await import('../backup/back-up');
      const saved = await backUp(await settings(), file);
      return console.log(`Saved ${saved.rows} records to ${saved.file}`);
    }
    case 'restore': {
      if (!file) throw misuse('Name the backup file to restore');
      const { restore } = await import('../backup/restore');
      const { rows, replaced } = await restore(await settings(), file, values.replace === true);
      if (replaced) console.log(`The data that was there is saved in ${replaced}`);
      return console.log(`Restored ${rows} records from ${file}`);
    }
    default:
      throw misuse(`There is no command "${command}"`);
  }
}

main().catch((error: unknown) => {
  // A system error, such as a missing file or a full disk, also explains itself in one line.
  const plain = error instanceof OperatorError || (error instanceof Error && 'syscall' in error);
  console.error(plain ? `roq: ${error.message}` : error);
  const misconfigured = error instanceof OperatorError && !(error instanceof ShortageError);
  process.exit(misconfigured && process.connected ? MISCONFIGURED : 1);
});
