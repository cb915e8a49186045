import * as Sentry from '@sentry/react-native';
import { startCrashReports } from './crashReports';

test('nothing starts without a DSN', () => {
  startCrashReports(undefined);
  expect(Sentry.init).not.toHaveBeenCalled();
});

test('a report keeps its stack, and no address, token, request or user', () => {
  startCrashReports('https://key@reports.example/1');
  const [options] = jest.mocked(Sentry.init).mock.lastCall;
  const stacktrace = { frames: [{ function: 'save' }] };
  const sent = options.beforeSend({
    user: { ip_address: '10.0.0.4' },
    request: { headers: { Authorization: 'Bearer secret' } },
    extra: { name: 'Mina' },
    exception: { values: [{ value: `No ana@example.com for ${'x_'.repeat(21)}`, stacktrace }] },
  });
  expect(sent).toEqual({
    exception: { values: [{ value: 'No [hidden] for [hidden]', stacktrace }] },
  });
  expect(options).toMatchObject({ sendDefaultPii: false, maxBreadcrumbs: 0 });
});
