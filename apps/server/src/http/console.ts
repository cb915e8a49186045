import { extname } from 'node:path';
import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const SELF = "'self'";

/** Serves the app's web build under /app/. It may talk to this server and to nothing else. */
export async function serveConsole(
  app: FastifyInstance,
  { root }: { root: string },
): Promise<void> {
  await app.register(helmet, {
    // HTTPS is the reverse proxy's job, and plain HTTP on the shop's network must keep working.
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        // The QR decoder is WebAssembly.
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        // react-native-web writes its styles inline.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'data:', 'blob:'],
        connectSrc: [SELF, 'blob:'],
        fontSrc: [SELF],
        mediaSrc: [SELF],
        frameSrc: [SELF],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  await app.register(serveStatic, {
    root,
    serve: false,
    dotfiles: 'allow',
    preCompressed: true,
  });

  const unlisted = { schema: { hide: true } };
  app.get('/', unlisted, (_request, reply) => reply.redirect('/app/'));
  app.get('/app', unlisted, (_request, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', unlisted, (request, reply) => {
    const path = request.params['*'];
    // These file names hold a hash of their content.
    if (/^(_expo|assets)\//.test(path))
      return reply.sendFile(path, { maxAge: '1y', immutable: true });
    return reply.sendFile(extname(path) ? path : 'index.html');
  });
}
