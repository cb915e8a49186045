import { existsSync, readdirSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { backupFile } from './format';

const KEPT = 7;
const FIRST_CHECK_MS = 120_000;
const CHECK_INTERVAL_MS = 3_600_000;

type Save = (file: string) => Promise<unknown>;

/** Makes the day's backup if it is missing. Old ones go only once the new one is on disk. */
export async function backUpDaily(backupDir: string, now: Date, save: Save): Promise<void> {
  const today = backupFile(backupDir, `daily-${now.toISOString().slice(0, 10)}`);
  if (existsSync(today)) return;
  await save(today);

  // Today's stays even if the clock is wrong, and its name sorts first.
  const others = readdirSync(backupDir)
    .filter((name) => /^daily-[\d-]+\.jsonl\.gz$/.test(name))
    .map((name) => join(backupDir, name))
    .filter((file) => file !== today);
  for (const file of others.sort().slice(0, 1 - KEPT)) await rm(file);
}

/** Checks every hour, and not at a set time, since a shop's computer is often off at night. */
export function scheduleDailyBackups(
  backupDir: string,
  save: Save,
  report: (failure: string | null) => void,
): void {
  function check(): void {
    void backUpDaily(backupDir, new Date(), save)
      .then(
        () => report(null),
        (error: Error) => report(error.message),
      )
      .finally(() => setTimeout(check, CHECK_INTERVAL_MS).unref());
  }
  setTimeout(check, FIRST_CHECK_MS).unref();
}
