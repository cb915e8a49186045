// Carries notices between servers that share a PostgreSQL. They go out after the commit, on a
// connection of their own, because a NOTIFY inside a transaction would serialise all commits.
import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { Logger } from 'pino';
import { postgresEngine } from '../storage/postgres';
import type { Notice } from '../db/notices';

const CHANNEL = 'roq_notices';
// A payload must be under 8,000 bytes.
const PART_LENGTH = 7_800;
const CHECK_EVERY = 1_000;
const ANSWER_WITHIN = 5_000;
const DEAD_AFTER_CHECKS = 3;

/** `hello`: I have just connected. `lost`: and notices of mine did not reach you. */
type Message = Notice[] | 'hello' | 'lost' | 'goodbye';

interface Listener {
  notices(notices: Notice[]): void;
  /** Some notices never arrived. */
  missed(): void;
}

export class Peers {
  private readonly id = randomUUID();
  /** For each running peer, the checks since it was last heard. */
  private readonly silences = new Map<string, number>();
  private client?: pg.Client;
  private unsent: Notice[] = [];
  private sending = false;
  private checking?: Promise<void>;
  /** A server that is alone pays nothing for this class. */
  private heardOfPeer = false;
  private wasCutOff = false;
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly databaseUrl: string,
    private readonly listener: Listener,
    private readonly log: Logger,
  ) {}

  async start(): Promise<void> {
    await this.check();
    this.timer = setInterval(() => {
      this.checking ??= this.check().finally(() => (this.checking = undefined));
    }, CHECK_EVERY);
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    await this.checking;
    if (this.unsent.length > 0) await this.notify(this.unsent.splice(0));
    await this.notify('goodbye');
    await this.client?.end();
  }

  publish(notices: Notice[]): void {
    if (!this.heardOfPeer || notices.length === 0) return;
    this.unsent = this.unsent.concat(notices);
    if (!this.sending) void this.drain();
  }

  private async drain(): Promise<void> {
    this.sending = true;
    while (this.unsent.length > 0) await this.notify(this.unsent.splice(0));
    this.sending = false;
  }

  /** The parts of one statement arrive together and in order. */
  private async notify(message: Message): Promise<void> {
    const { client } = this;
    const encoded = Buffer.from(JSON.stringify(message)).toString('base64');
    const count = Math.ceil(encoded.length / PART_LENGTH);
    const parts = Array.from({ length: count }, (_, index) => {
      const part = encoded.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH);
      return `${this.id} ${count - index - 1} ${part}`;
    });
    await client
      ?.query(`SELECT pg_notify('${CHANNEL}', part) FROM unnest($1::text[]) part`, [parts])
      .catch((error: Error) => this.drop(client, error));
  }

  private receive(payload: string, partsFrom: Map<string, string>): void {
    const [from = '', partsLeft, part] = payload.split(' ');
    if (from === this.id) return;
    const encoded = (partsFrom.get(from) ?? '') + part;
    if (partsLeft !== '0') return void partsFrom.set(from, encoded);
    partsFrom.delete(from);
    this.heardOfPeer = true;
    const message = JSON.parse(Buffer.from(encoded, 'base64').toString()) as Message;
    if (message === 'goodbye') return void this.silences.delete(from);
    this.silences.set(from, 0);
    if (Array.isArray(message)) return this.listener.notices(message);
    if (message === 'lost') this.listener.missed();
    // Answered, so that the newcomer learns that it is not alone.
    void this.notify([]);
  }

  private async check(): Promise<void> {
    const client = this.client ?? this.newClient();
    try {
      if (this.client) return await this.beat(client);
      await client.connect();
      await client.query(`LISTEN ${CHANNEL}`);
      this.client = client;
      await this.notify(this.wasCutOff ? 'lost' : 'hello');
      if (this.wasCutOff) this.listener.missed();
    } catch (error) {
      this.drop(client, error as Error);
    }
  }

  /** A peer that dies between a commit and its notice leaves a gap that only its silence shows. */
  private async beat(client: pg.Client): Promise<void> {
    await (this.silences.size > 0 ? this.notify([]) : client.query('SELECT'));
    for (const [peer, checks] of this.silences) {
      this.silences.set(peer, checks + 1);
      if (checks < DEAD_AFTER_CHECKS) continue;
      this.silences.delete(peer);
      this.listener.missed();
    }
  }

  private newClient(): pg.Client {
    const { connection } = postgresEngine(this.databaseUrl);
    const client = new pg.Client({ ...connection, pipeline: true, query_timeout: ANSWER_WITHIN });
    client.on('error', (error) => this.drop(client, error));
    // Kept with the connection, so that half a message is dropped with it.
    const partsFrom = new Map<string, string>();
    client.on('notification', ({ payload }) => this.receive(payload ?? '', partsFrom));
    return client;
  }

  private drop(client: pg.Client, error: Error): void {
    if (this.client === client) {
      this.log.warn(`Lost the link to other servers, and will reconnect: ${error.message}`);
      this.client = undefined;
      this.silences.clear();
    }
    this.wasCutOff = true;
    client.end().catch(() => undefined);
  }
}
