// Hands pushes to the operator's own relay, which is what can wake a locked phone.
import { createHmac } from 'node:crypto';
import { isoOf, type Push, type PushGateway } from '@roq/domain';
import DataLoader from 'dataloader';
import { Rejected } from '../outbox/courier';
import { isUrgent, PUSH_LIFETIMES } from '../outbox/enqueue';
import { digest } from '../secrets';

const ANSWER_WITHIN = 5_000;
const REJECTS_THE_BATCH = [400, 413, 422];

export class RelayPushGateway implements Pick<PushGateway, 'send'> {
  // Sends that are made together travel in one request, and fail together.
  private readonly batches = new DataLoader(
    (messages: readonly object[]) => this.post(messages).then(() => messages),
    { cache: false },
  );

  constructor(private readonly relay: { url: string; secret: string }) {}

  async send(
    token: string,
    title: string,
    body: string,
    { id, data, createdAt }: Push,
  ): Promise<void> {
    await this.batches.load({
      // The same on a retry, so that the relay can drop a repeat.
      id: `${id}.${digest(token).slice(0, 12)}`,
      token,
      title,
      body,
      data,
      priority: isUrgent(data.kind) ? 'high' : 'normal',
      expiresAt: isoOf(Date.parse(createdAt) + PUSH_LIFETIMES[data.kind]),
    });
  }

  private async post(messages: readonly object[]): Promise<void> {
    const { url, secret } = this.relay;
    const body = JSON.stringify({ messages });
    const response = await fetch(url, {
      method: 'POST',
      body,
      headers: {
        'Content-Type': 'application/json',
        'X-Roq-Signature': `sha256=${createHmac('sha256', secret).update(body).digest('hex')}`,
      },
      redirect: 'error',
      signal: AbortSignal.timeout(ANSWER_WITHIN),
    }).catch((error: Error) => Promise.reject(error.cause ?? error));
    await response.body?.cancel();
    if (response.ok) return;
    const Failure = REJECTS_THE_BATCH.includes(response.status) ? Rejected : Error;
    throw new Failure(`the relay answered ${response.status}`);
  }
}
