// A throwaway PostgreSQL on loopback, from the programs installed on this computer.
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The folder that holds initdb, pg_ctl and pgbench. */
export function postgresBinDir() {
  const debian = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  return [
    ...debian.sort((a, b) => +b - +a).map((major) => join(DEBIAN_VERSIONS, major, 'bin')),
    ...(process.env.PATH ?? '').split(delimiter),
  ].find((dir) => existsSync(join(dir, 'initdb')) && existsSync(join(dir, 'postgres')));
}

export function postgresInstalled() {
  return postgresBinDir() !== undefined;
}

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function account() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/** `fsync` is off unless asked for: it matters only in a power cut, and to a benchmark. */
export async function startCluster({ fsync = false } = {}) {
  const dir = mkdtempSync(join(tmpdir(), 'roq-postgres-'));
  const owner = account();
  if (owner) chownSync(dir, owner.uid, owner.gid);
  const port = await freePort();

  const run = (program: string, ...args: string[]) =>
    void execFileSync(join(postgresBinDir() ?? '', program), ['-D', join(dir, 'data'), ...args], {
      ...owner,
      cwd: dir,
    });
  const options = `-p ${port} -h 127.0.0.1 -k ${dir} -N 300 -c fsync=${fsync}`;
  const start = () => run('pg_ctl', 'start', '-w', '-l', join(dir, 'log'), '-o', options);
  const stop = (mode = 'fast') => run('pg_ctl', 'stop', '-w', '-m', mode);

  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  start();

  function remove() {
    process.off('exit', remove);
    if (existsSync(join(dir, 'data', 'postmaster.pid'))) stop('immediate');
    rmSync(dir, { recursive: true, force: true });
  }
  process.once('exit', remove);

  return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, start, stop, remove };
}
