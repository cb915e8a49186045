import { isIP } from 'node:net';
import { resolve } from 'node:path';
import envPaths from 'env-paths';
import { z } from 'zod';
import { OperatorError } from './operator-error';

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  backupDir: string;
  /** Always for the embedded database. For PostgreSQL, once a folder for them is named. */
  dailyBackups: boolean;
  databaseUrl?: string;
  /** An origin, with no slash at its end. */
  publicUrl?: string;
  smtpUrl?: string;
  mailFrom: string;
  pushRelay?: { url: string; secret: string };
  rateLimit: boolean;
  /** The addresses and `@domains` that may create a store. Without it, anyone may. */
  storeCreators?: string[];
  /** The reverse proxies whose X-Forwarded-For is believed, as Fastify's `trustProxy` takes them. */
  trustProxy: false | string;
  logLevel: string;
  iosAppId?: string;
  androidPackage?: string;
  androidCertFingerprints: string[];
}

const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'] as const;
const PORT_RULE = 'must be a whole number from 0 to 65535';
const ORIGIN_RULE = 'must be an address with no path, such as https://orders.example.com';

const word = z.string().toLowerCase();
const list = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));
const cidr = z.union([z.cidrv4(), z.cidrv6()]);

function isProxyAddress(entry: string): boolean {
  return entry === 'loopback' || isIP(entry) !== 0 || cidr.safeParse(entry).success;
}

// No message repeats the value, which may hold a password.
const variables = z.object({
  PORT: z
    .string()
    .regex(/^\d+$/, PORT_RULE)
    .transform(Number)
    .refine((port) => port <= 65535, PORT_RULE)
    .default(4000),
  HOST: z
    .string()
    .refine(
      (host) => isIP(host) !== 0 || z.hostname().safeParse(host).success,
      'must be an IP address or a host name, such as 0.0.0.0',
    )
    .default('127.0.0.1'),
  DATA_DIR: z.string().default(envPaths('restaurant-ordering-queue', { suffix: '' }).data),
  BACKUP_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host:5432/database')
    .optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: ORIGIN_RULE })
    .transform((text) => new URL(text))
    .refine((url) => url.pathname === '/', ORIGIN_RULE)
    .transform((url) => url.origin)
    .optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must look like smtps://user:password@host:465' })
    .optional(),
  MAIL_FROM: z
    .string()
    .regex(/^.+@.+$/, 'must be an e-mail address, such as orders@example.com')
    .default('Restaurant Ordering Queue <no-reply@localhost>'),
  PUSH_RELAY_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' })
    .refine((url) => !/^[^/]*\/\/[^/?#]*@/.test(url), 'must not hold a user name or password')
    .optional(),
  PUSH_RELAY_SECRET: z.string().optional(),
  RATE_LIMIT: word.pipe(z.stringbool('must be on or off')).default(true),
  STORE_CREATORS: list
    .pipe(
      z.array(
        word.regex(
          /^[^@;*]*@[^@;*]+\.[^@;*]+$/,
          'must list addresses or domains, such as ana@example.com,@example.org',
        ),
      ),
    )
    .optional(),
  TRUST_PROXY: list
    .refine(
      (entries) => entries.every(isProxyAddress),
      'must list the addresses of your proxies, such as 127.0.0.1 or 10.0.0.0/8',
    )
    .default([]),
  LOG_LEVEL: word
    .pipe(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`))
    .default('info'),
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must look like TEAMID1234.com.example.app')
    .optional(),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'must look like com.example.app')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: list
    .pipe(
      z.array(
        z
          .string()
          .toUpperCase()
          .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'must list SHA-256 fingerprints (AB:CD:...)'),
      ),
    )
    .default([]),
});

/** Reads the settings from environment variables. A blank variable counts as unset. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = variables.safeParse(Object.fromEntries(given));
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
    throw new OperatorError([...new Set(problems)].join(' '));
  }

  const { PUSH_RELAY_URL: url, PUSH_RELAY_SECRET: secret } = data;
  if (Boolean(url) !== Boolean(secret)) {
    throw new OperatorError('PUSH_RELAY_URL and PUSH_RELAY_SECRET must be set together.');
  }

  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    backupDir: data.BACKUP_DIR ? resolve(data.BACKUP_DIR) : resolve(data.DATA_DIR, 'backups'),
    dailyBackups: !data.DATABASE_URL || Boolean(data.BACKUP_DIR),
    databaseUrl: data.DATABASE_URL,
    publicUrl: data.PUBLIC_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    pushRelay: url && secret ? { url, secret } : undefined,
    rateLimit: data.RATE_LIMIT,
    storeCreators: data.STORE_CREATORS,
    trustProxy: data.TRUST_PROXY.join(',') || false,
    logLevel: data.LOG_LEVEL,
    iosAppId: data.IOS_APP_ID,
    androidPackage: data.ANDROID_PACKAGE,
    androidCertFingerprints: data.ANDROID_CERT_FINGERPRINTS,
  };
}
