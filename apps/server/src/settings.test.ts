import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('the defaults are private and limited', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: ' ' })).toMatchObject({
    port: 4000,
    host: '127.0.0.1',
    databaseUrl: undefined,
    rateLimit: true,
    trustProxy: false,
  });
});

test('case, spaces and a last slash make no difference', () => {
  expect(
    readSettings({
      PORT: ' 0 ',
      RATE_LIMIT: 'OFF',
      PUBLIC_URL: 'https://Orders.Example.com/',
      TRUST_PROXY: '127.0.0.1, 10.0.0.0/8',
    }),
  ).toMatchObject({
    port: 0,
    rateLimit: false,
    publicUrl: 'https://orders.example.com',
    trustProxy: '127.0.0.1,10.0.0.0/8',
  });
});

test('BACKUP_DIR moves the backups, and turns the daily one on for PostgreSQL', () => {
  const DATABASE_URL = 'postgres://roq@localhost/roq';
  expect(readSettings({ DATA_DIR: '/data' })).toMatchObject({
    backupDir: '/data/backups',
    dailyBackups: true,
  });
  expect(readSettings({ DATABASE_URL }).dailyBackups).toBe(false);
  expect(readSettings({ DATABASE_URL, BACKUP_DIR: '/mnt/usb' })).toMatchObject({
    backupDir: '/mnt/usb',
    dailyBackups: true,
  });
});

test.each([
  ['PORT', '70000'],
  ['PORT', '80a'],
  ['HOST', 'http://example.com'],
  ['DATABASE_URL', 'mysql://root:hunter2@localhost/shop'],
  ['PUBLIC_URL', 'orders.example.com'],
  ['PUBLIC_URL', 'https://example.com/orders'],
  ['SMTP_URL', 'mail.example.com:587'],
  ['PUSH_RELAY_URL', 'https://relay.example.com'],
  ['RATE_LIMIT', 'sometimes'],
  ['TRUST_PROXY', 'true'],
  ['ANDROID_CERT_FINGERPRINTS', 'abc'],
])('%s=%s gets one line that names it, and does not repeat the value', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} .*must [^\\n]+$`));
  expect(() => readSettings({ [name]: value })).not.toThrow('hunter2');
});
