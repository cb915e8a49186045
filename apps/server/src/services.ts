import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Database } from './db/database';
import type { Health } from './db/health';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';

/** What the areas stand on. */
export interface Services {
  settings: Settings;
  clock: Clock;
  log: Logger;
  database: Database;
  health: Health;
  mailer: Mailer;
  /** The origin that links and passkeys use. */
  publicUrl(): string;
}
