// Carries notices between servers that share a PostgreSQL. They go out after the commit, on a
// connection of their own, because a NOTIFY inside a transaction would serialise all commits.
import pg from 'pg';
import type { Logger } from 'pino';
import type { Notice } from '../db/notices';
import { postgresEngine } from '../storage/postgres';

const CHANNEL = 'roq_notices';
// A payload must be under 8,000 bytes.
const PARTS = /.{1,7900}/g;
const CHECK_EVERY = 1_000;
const ANSWER_WITHIN = 5_000;

/** A server says hello on each connection. What it had not sent before that is lost. */
type Message = Notice[] | 'hello';

interface Listener {
  notices(notices: Notice[]): void;
  /** Some notices may never have arrived. */
  missed(): void;
}

export class Peers {
  private client?: pg.Client;
  private heardAny = false;
  private sending?: Promise<unknown>;
  private checking?: Promise<unknown>;
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly databaseUrl: string,
    private readonly listener: Listener,
    private readonly log: Logger,
  ) {}

  async start(): Promise<void> {
    await this.connect();
    this.timer = setInterval(() => {
      this.checking ??= this.check().finally(() => (this.checking = undefined));
    }, CHECK_EVERY);
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    await Promise.all([this.checking, this.sending]);
    await this.client?.end();
  }

  publish(notices: Notice[]): void {
    if (this.heardAny && notices.length > 0) this.sending = this.send(notices);
  }

  /** The parts of one statement arrive together and in order. Each says how many follow it. */
  private async send(message: Message): Promise<void> {
    const { client } = this;
    const parts = Buffer.from(JSON.stringify(message)).toString('base64').match(PARTS) ?? [];
    const payloads = parts.map((part, index) => `${parts.length - index - 1} ${part}`);
    await client
      ?.query(`SELECT pg_notify('${CHANNEL}', part) FROM unnest($1::text[]) part`, [payloads])
      .catch((error: Error) => this.drop(client, error));
  }

  /** Only a statement shows that a quiet connection is dead. */
  private check(): Promise<void> {
    if (this.client) return this.send([]);
    return this.connect().then(
      () => this.listener.missed(),
      () => undefined,
    );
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
    await this.send('hello');
  }

  private receiver(ownId: number): (notification: pg.Notification) => void {
    let encoded = '';
    return ({ processId, payload = '' }) => {
      if (processId === ownId) return;
      this.heardAny = true;
      const [partsLeft, part] = payload.split(' ');
      encoded += part;
      if (partsLeft !== '0') return;
      const message = JSON.parse(Buffer.from(encoded, 'base64').toString()) as Message;
      encoded = '';
      if (message !== 'hello') return this.listener.notices(message);
      this.listener.missed();
      void this.send([]);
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
