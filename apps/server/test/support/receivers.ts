// A mail server and a push relay on loopback, each of which can be taken down and brought back.
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export async function startRelay() {
  const server = createServer(async (request, response) => {
    const body = await text(request);
    const { messages } = JSON.parse(body);
    relay.requests.push({ headers: request.headers, body, messages });
    const status = relay.answer(messages);
    if (status === 'silence') return;
    if (status === 'hang up') return void request.socket.destroy();
    if (status === 200) relay.delivered.push(...messages);
    response.writeHead(status).end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const relay = {
    env: { PUSH_RELAY_URL: url, PUSH_RELAY_SECRET: 'a secret of the test' },
    answer: (_messages: any[]): number | 'silence' | 'hang up' => 200,
    requests: [] as { headers: IncomingHttpHeaders; body: string; messages: any[] }[],
    delivered: [] as any[],
    titlesFor: (token: string): string[] =>
      relay.delivered.filter((each) => each.token === token).map(({ title }) => title),
    close: () => server.close().closeAllConnections(),
  };
  return relay;
}

/** It refuses any address that begins with "unknown". */
export async function startMailServer() {
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onConnect(_session, done) {
      if (mail.state !== 'silent') done(mail.state === 'up' ? null : new Error('Out of service'));
    },
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('unknown') ? new Error('No such mailbox') : null),
    async onData(stream, { envelope }, done) {
      mail.received.push({
        to: envelope.rcptTo.map(({ address }) => address),
        raw: await text(stream),
      });
      done();
    },
    closeTimeout: 1,
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`;
  const mail = {
    env: { SMTP_URL: url, MAIL_FROM: 'orders@example.com' },
    state: 'up' as 'up' | 'down' | 'silent',
    received: [] as { to: string[]; raw: string }[],
    close: () => server.close(),
  };
  return mail;
}
