import type { PushGateway } from '@roq/domain';

const REMEMBERED = 500;

/** Stands in when there is no relay. An open app needs neither: it hears its pushes on its socket. */
export class LocalPushGateway implements Pick<PushGateway, 'send'> {
  /** The latest sends, oldest first. */
  readonly sent: { token: string; title: string; body: string }[] = [];

  async send(token: string, title: string, body: string): Promise<void> {
    if (this.sent.push({ token, title, body }) > REMEMBERED) this.sent.shift();
  }
}
