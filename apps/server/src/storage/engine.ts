import type pg from 'pg';

/** What differs between the embedded database and a PostgreSQL server. */
export interface Engine {
  kind: 'embedded' | 'postgres';
  /** How a `pg` client reaches the database. */
  connection: pg.ClientConfig;
  /** What the serving pool adds to that. Migrations run without these limits. */
  limits: pg.PoolConfig;
  close(): Promise<void>;
}
