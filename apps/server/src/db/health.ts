// What this server knows of its own disk, database and backups.
import { Refusal, type ServerWarning } from '@roq/domain';
import { sql } from 'kysely';
import type { Settings } from '../settings';
import { freeBytes } from '../storage/disk';
import type { Database } from './database';

const MEGABYTE = 1e6;
const WARN_BELOW = 2_000 * MEGABYTE;
// What is left then holds years of orders.
const NO_UPLOADS_BELOW = 1_000 * MEGABYTE;
// Less than the database's next log file.
const FULL_BELOW = 17 * MEGABYTE;

export function diskFull(): Refusal {
  return new Refusal(
    'database_unavailable',
    "The server's disk is full. Free some space, then try again.",
  );
}

export class Health {
  /** Why the latest daily backup failed. */
  backupFailure: string | null = null;

  constructor(
    private readonly settings: Settings,
    private readonly database: Database,
  ) {}

  /** Throws what an order would now meet. */
  async check(): Promise<void> {
    if ((await freeBytes(this.settings)) < FULL_BELOW) throw diskFull();
    if (!this.database.writesInDoubt)
      return void (await sql`SELECT`.execute(this.database.everyStore));
    // A new table needs new space on the disk, where a row might find some in an old page.
    await sql`CREATE TEMPORARY TABLE probe ON COMMIT DROP AS SELECT 1 AS one`.execute(
      this.database.everyStore,
    );
    this.database.writesInDoubt = false;
  }

  async requireRoomForUploads(): Promise<void> {
    if ((await freeBytes(this.settings)) >= NO_UPLOADS_BELOW) return;
    throw new Refusal(
      'limit_reached',
      "The server's disk is nearly full, so it takes no more photos. Free some space on it.",
    );
  }

  async warnings(): Promise<ServerWarning[]> {
    const warnings: ServerWarning[] = [];
    const free = await freeBytes(this.settings);
    if (free < WARN_BELOW) {
      warnings.push({
        kind: 'disk_low',
        title: "The server's disk is nearly full",
        detail: `${Math.floor(free / MEGABYTE)} MB are left. Free some space on it: when it is full, no order can be taken.`,
      });
    }
    if (this.backupFailure) {
      warnings.push({
        kind: 'backup_failed',
        title: 'The daily backup failed',
        detail: this.backupFailure,
      });
    }
    return warnings;
  }
}
