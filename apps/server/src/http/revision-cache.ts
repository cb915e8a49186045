import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { StoreRow } from '../db/schema';
import { digest } from '../secrets';

const MOST_BYTES = 16 * 1024 * 1024;

interface Rendered {
  json: Buffer;
  gzipped: Buffer;
  etag: string;
}

/**
 * Answers that every device asks for again and again, kept until the store's next write. The
 * revision comes from the database with each request, so this is right on several servers too.
 */
export class RevisionCache {
  private readonly kept = new LRUCache<string, { revision: string; rendered: Promise<Rendered> }>({
    maxSize: MOST_BYTES,
  });

  /** An answer that also depends on the time gives the `period` that it holds for. */
  async send(
    reply: FastifyReply,
    store: StoreRow,
    read: () => Promise<object>,
    period = 0,
  ): Promise<FastifyReply> {
    const { json, gzipped, etag } = await this.rendered(
      store.id,
      `${store.revision} ${period}`,
      read,
    );
    const { headers } = reply.request;
    reply.headers({ ETag: etag, Vary: 'Accept-Encoding' }).type('application/json; charset=utf-8');
    if (headers['if-none-match']?.includes(etag.slice(2))) return reply.code(304).send();
    if (!headers['accept-encoding']?.includes('gzip')) return reply.send(json);
    return reply.header('Content-Encoding', 'gzip').send(gzipped);
  }

  private async rendered(
    id: string,
    revision: string,
    read: () => Promise<object>,
  ): Promise<Rendered> {
    const known = this.kept.get(id);
    if (known?.revision === revision) return known.rendered;

    const entry = { revision, rendered: read().then(render) };
    this.kept.set(id, entry, { size: 1 });
    try {
      const rendered = await entry.rendered;
      const size = rendered.json.length + rendered.gzipped.length;
      if (this.kept.peek(id) === entry) this.kept.set(id, { ...entry }, { size });
      return rendered;
    } catch (error) {
      this.kept.delete(id);
      throw error;
    }
  }
}

async function render(answer: object): Promise<Rendered> {
  const json = Buffer.from(JSON.stringify(answer));
  return { json, gzipped: await promisify(gzip)(json, { level: 1 }), etag: `W/"${digest(json)}"` };
}
