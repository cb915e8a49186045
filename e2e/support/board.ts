import type { Page, WebSocketRoute } from '@playwright/test';

export const card = (page: Page, { number }: { number: string }) =>
  page.getByTestId(`order-${number}`).filter({ visible: true });
export const segment = (page: Page, name: string) =>
  page.getByRole('tab', { name: new RegExp(`^${name} \\d`) });

/** Notes what a page plays. Call it before the page loads. */
export async function listenTo(page: Page) {
  await page.addInitScript(() => {
    const heard = ((window as any).heard = { loops: 0, once: 0 });
    const { start, stop } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function () {
      heard[this.loop ? 'loops' : 'once']++;
      start.call(this);
    };
    AudioBufferSourceNode.prototype.stop = function () {
      heard.loops--;
      stop.call(this);
    };
  });
  return {
    alarms: () => page.evaluate(() => (window as any).heard.loops),
    singleSounds: () => page.evaluate(() => (window as any).heard.once),
  };
}

/** Stands between a page and its socket. Call it before the page loads. */
export async function tapSocket(page: Page) {
  let toPage: WebSocketRoute;
  const tap = {
    /** The socket stays open, and nothing comes through it. */
    dead: false,
    received: [] as { type: string; data: any }[],
    /** The server's sign that events may have been missed, on which the app reads its lists. */
    promptRefetch: () => toPage.send(JSON.stringify({ type: 'ready' })),
  };
  await page.routeWebSocket(/\/events$/, (socket) => {
    toPage = socket;
    socket.connectToServer().onMessage((message) => {
      if (tap.dead) return;
      tap.received.push(JSON.parse(String(message)));
      socket.send(message);
    });
  });
  return tap;
}
