// Carries notices between servers that share a PostgreSQL. They go out after the commit, on a
// connection of their own, because a NOTIFY inside a transaction would serialise all commits.
//
// Each connection speaks at least once a second. When one falls silent, or ours is lost, notices may
// be missing, and the listener is told so.
import pg from 'pg';
import type { Logger } from 'pino';
import type { Notice } from '../db/notices';
import { postgresEngine } from '../storage/postgres';

const CHANNEL = 'roq_notices';
// A payload must be under 8,000 bytes.
const PARTS = /.{1,7900}/g;
const BEAT_EVERY = 1_000;
const ANSWER_WITHIN = 5_000;
const GONE_AFTER_BEATS = 3;

interface Listener {
  notices(notices: Notice[]): void;
  /** Some notices may never have arrived. */
  missed(): void;
}

export class Peers {
  /** The beat at which each peer's connection was last heard. */
  private readonly lastHeard = new Map<number, number>();
  private beats = 0;
  private client?: pg.Client;
  private unsent: Notice[] = [];
  private sending: Promise<void> = Promise.resolve();
  private beating?: Promise<void>;
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly databaseUrl: string,
    private readonly listener: Listener,
    private readonly log: Logger,
  ) {}

  async start(): Promise<void> {
    await this.connect();
    this.timer = setInterval(() => {
      this.beating ??= this.beat().finally(() => (this.beating = undefined));
    }, BEAT_EVERY);
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    await Promise.all([this.beating, this.sending]);
    await this.client?.end();
  }

  publish(notices: Notice[]): void {
    const alone = this.lastHeard.size === 0 && this.beats > GONE_AFTER_BEATS;
    if (alone || notices.length === 0) return;
    if (this.unsent.length === 0) {
      this.sending = this.sending.then(() => this.notify(this.unsent.splice(0)));
    }
    this.unsent = this.unsent.concat(notices);
  }

  /** The parts of one statement arrive together and in order. Each says how many follow it. */
  private async notify(notices: Notice[]): Promise<void> {
    const { client } = this;
    const parts = Buffer.from(JSON.stringify(notices)).toString('base64').match(PARTS) ?? [];
    const payloads = parts.map((part, index) => `${parts.length - index - 1} ${part}`);
    await client
      ?.query(`SELECT pg_notify('${CHANNEL}', part) FROM unnest($1::text[]) part`, [payloads])
      .catch((error: Error) => this.drop(client, error));
  }

  private async beat(): Promise<void> {
    if (!this.client)
      return this.connect().then(
        () => this.listener.missed(),
        () => undefined,
      );
    await this.notify([]);
    this.beats++;
    for (const [peer, beat] of this.lastHeard) {
      if (this.beats - beat <= GONE_AFTER_BEATS) continue;
      this.lastHeard.delete(peer);
      this.listener.missed();
    }
  }

  private async connect(): Promise<void> {
    const { connection } = postgresEngine(this.databaseUrl);
    const client = new pg.Client({ ...connection, pipeline: true, query_timeout: ANSWER_WITHIN });
    client.on('error', (error) => this.drop(client, error));
    try {
      await client.connect();
      const { rows } = await client.query('SELECT pg_backend_pid() AS id');
      client.on('notification', this.receiver(rows[0].id));
      await client.query(`LISTEN ${CHANNEL}`);
    } catch (error) {
      this.drop(client, error as Error);
      throw error;
    }
    this.client = client;
    this.beats = 0;
    this.lastHeard.clear();
    await this.notify([]);
  }

  private receiver(ownId: number): (notification: pg.Notification) => void {
    let encoded = '';
    return ({ processId, payload = '' }) => {
      if (processId === ownId) return;
      this.lastHeard.set(processId, this.beats);
      const [partsLeft, part] = payload.split(' ');
      encoded += part;
      if (partsLeft !== '0') return;
      const json = Buffer.from(encoded, 'base64').toString();
      encoded = '';
      this.listener.notices(JSON.parse(json) as Notice[]);
    };
  }

  private drop(client: pg.Client, error: Error): void {
    if (this.client === client) {
      this.log.warn(`Lost the link to other servers, and will reconnect: ${error.message}`);
      this.client = undefined;
    }
    client.end().catch(() => undefined);
  }
}
