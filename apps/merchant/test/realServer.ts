// Importing this puts a test file on a real server of its own, with real sockets and real time.
import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createApi } from '@roq/client';
import {
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import axios from 'axios';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { createElement } from 'react';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import { WebSocket } from 'ws';
import { beginSession, chooseServer } from '@/state/session';
import { api } from '@/sync/client';
import { zoneAtHour } from '../../../e2e/support/zone';
import { openShop as openShopIn, type ShopOptions } from '../../server/test/support/shop';
import { bytesAt } from './native/files';
import './renderApp';

/** What React Native's networking makes of a form: a file is read from its address. */
async function multipart(form: NativeFormData) {
  const chunks = [];
  for (const { headers, uri, string } of form.getParts()) {
    const head = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    chunks.push(`--part\r\n${head.join('')}\r\n`, uri ? await bytesAt(uri) : string, '\r\n');
  }
  return Buffer.concat([...chunks, '--part--\r\n'].map((chunk) => Buffer.from(chunk)));
}

axios.defaults.adapter = api.http.defaults.adapter = async (config) => {
  if (config.data instanceof NativeFormData) {
    config.data = await multipart(config.data);
    config.headers.setContentType('multipart/form-data; boundary=part');
  }
  return axios.getAdapter('http')({ ...config, proxy: false });
};

/** A phone's socket reports a failure by closing, where Node's would throw. */
class PhoneSocket extends WebSocket {
  constructor(url: string) {
    super(url);
    this.on('error', () => undefined);
  }
}
Object.assign(globalThis, { WebSocket: PhoneSocket });

let child: ChildProcess;
let calls = 0;
const awaited = new Map<unknown, (answer: any) => void>();
const answerTo = (id: unknown) => new Promise<any>((resolve) => awaited.set(id, resolve));

/** Calls a function of `phone-world.ts`, such as `mails` or `pushes`. */
export function askWorld(name: string, ...args: unknown[]) {
  child.send([++calls, name, ...args]);
  return answerTo(calls);
}

export const world = {
  url: '',
  // At noon there, so that no test runs into midnight.
  timeZone: zoneAtHour(12),
  apiFor: (token: string | null) => createApi({ baseUrl: () => world.url, token: () => token }),
  async signIn(email?: string) {
    const session = await askWorld('signIn', email);
    return { ...session, api: world.apiFor(session.token) };
  },
};

export const openShop = (options?: ShopOptions) => openShopIn(world as any, options);

beforeAll(async () => {
  configure({ asyncUtilTimeout: 30_000 });
  child = fork('test/support/phone-world.ts', {
    cwd: join(__dirname, '../../server'),
    execArgv: ['--import', 'tsx'],
    serialization: 'advanced',
  });
  child.on('message', ([id, answer]) => awaited.get(id)(answer));
  const ended = once(child, 'exit').then(() => Promise.reject(new Error('The server has ended.')));
  await Promise.race([answerTo('ready'), ended]);
  world.url = await askWorld('url');
});

afterAll(async () => {
  if (!child.connected) return;
  child.disconnect();
  await once(child, 'exit');
});

/** The whole routed app, signed in as `user`, or at Sign in without one. */
export async function openApp(location: string, user?: { token: string }) {
  await cleanup();
  chooseServer(world.url);
  if (user) beginSession(user.token);
  // Answers arrive when they will, as on a phone, and not inside `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  // `renderRouter` does the same, but on fake timers.
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  await render(createElement(ExpoRoot, { context: getMockContext('./src/app'), location }));
}

/** Waits until the control is there and enabled. */
export async function press(name: string | RegExp, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false, busy: false }));
}

export async function type(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export const see = (text: string | RegExp) => screen.findAllByText(text);

/** Repeats `look`, which may ask the server, until it gives something without throwing. */
export function until<Found>(look: () => Found | Promise<Found>) {
  return waitFor(async () => {
    const found = await look();
    if (found === false || found === undefined) throw new Error('It did not come about.');
    return found;
  });
}
