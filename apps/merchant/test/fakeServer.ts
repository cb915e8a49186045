// Stands in for the server at the transport, so the app's own client and socket code still run.
// It knows no rules: the browser tests and `flows/` cover the app against the real one.
import { ERROR_STATUS, Refusal, routes, type Route } from '@roq/domain';
import axios, { AxiosError } from 'axios';
import { aMe, aSalesReport, aStatus } from './records';

interface Request {
  route: Route | undefined;
  url: string;
  body: any;
  query: any;
  headers: any;
}

export const page = (items: unknown[]) => ({ items, nextCursor: null });

const answers = new Map<Route, (request: Request) => unknown>();
const everyRoute = Object.values(routes).flatMap((area) => Object.values<Route>(area));

export class FakeSocket {
  sent: any[] = [];
  closed = false;
  onopen = null;
  onmessage = null;
  onclose = null;

  constructor(readonly url: string) {
    server.sockets.push(this);
  }
  send(message: string) {
    this.sent.push(JSON.parse(message));
  }
  close() {
    this.closed = true;
  }
  /** Plays a message from the server. */
  receive(event: object) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }
  accept() {
    this.onopen?.();
    this.receive({ type: 'ready' });
  }
}

export const server = {
  down: false,
  requests: [] as Request[],
  sockets: [] as FakeSocket[],
  /** An answer can be a promise, or throw a `Refusal`. A GET with no answer is an empty list. */
  on: (route: Route, answer: (request: Request) => unknown) => void answers.set(route, answer),
  sentTo: (route: Route) => server.requests.filter((request) => request.route === route),
  reset() {
    Object.assign(server, { down: false, requests: [], sockets: [] });
    answers.clear();
    server.on(routes.system.health, () => ({ status: 'ok' }));
    server.on(routes.auth.me, () => aMe());
    server.on(routes.devices.register, ({ body }) => ({ ...body, relay: false }));
    server.on(routes.stores.status, () => aStatus());
    server.on(routes.reports.sales, ({ query }) => aSalesReport(query));
    server.on(routes.tickets.outlook, () => ({
      mealLengths: [50, 60, 70],
      patienceMinutes: 120,
      bookings: [],
    }));
  },
};

function routeOf(method: string, url: string) {
  const candidates = everyRoute.filter((route) => route.method === method.toUpperCase());
  const fits = ({ path }) => new RegExp(`^${path.replace(/:\w+/g, '[^/]+')}$`).test(url);
  return candidates.find(({ path }) => path === url) ?? candidates.find(fits);
}

axios.defaults.adapter = async (config) => {
  const { method, url, data, params: query, headers } = config;
  const route = routeOf(method, url);
  const request = {
    route,
    url,
    query,
    headers,
    body: typeof data === 'string' ? JSON.parse(data) : data,
  };
  server.requests.push(request);
  const response = { config, headers: {}, status: 200, statusText: '' };
  const answer = answers.get(route) ?? (method === 'get' && (() => page([])));
  try {
    if (server.down || !answer) throw new Error('No answer');
    return { ...response, data: await answer(request) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    const { code, message, details } = error;
    const refusal = { ...response, status: ERROR_STATUS[code], data: { code, message, details } };
    throw new AxiosError(message, 'ERR_BAD_REQUEST', config, null, refusal);
  }
};

globalThis.WebSocket = FakeSocket as any;
beforeEach(server.reset);
