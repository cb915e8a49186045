import type { Push, PushGateway } from '@roq/domain';
import type { Notice, Topic } from '../realtime/notices';

const REMEMBERED = 500;

/**
 * Pushes with no outside service. Its `token` is no device's push token but a topic, such as
 * `customer:ID`, which names the sockets to send on. Only the relay sends to push tokens.
 */
export class LocalPushGateway implements Pick<PushGateway, 'send'> {
  /** The latest sends, oldest first. */
  readonly sent: { token: string; title: string; body: string }[] = [];

  constructor(private readonly publish: (notices: Notice[]) => void) {}

  async send(
    token: string,
    title: string,
    body: string,
    push: Push,
    except?: Topic,
  ): Promise<void> {
    if (this.sent.push({ token, title, body }) > REMEMBERED) this.sent.shift();
    this.publish([{ kind: 'push', topic: token as Topic, except, push }]);
  }
}
