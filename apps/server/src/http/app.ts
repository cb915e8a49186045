import compress from '@fastify/compress';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import { LIMITS, notFound } from '@roq/domain';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import { noteRequest } from '../db/steps';
import type { Services } from '../services';
import { serveConsole } from './console';
import { sendError } from './errors';
import { serveOpenApi } from './openapi';
import { serializerFor } from './serializer';

/** Fastify with everything but the API's own routes. */
export async function createApp(
  { settings, log }: Services,
  consoleDir: string,
): Promise<FastifyInstance> {
  const app = Fastify({
    // The multipart plugin traces a request's headers.
    loggerInstance: log.child({}, { redact: ['*.headers'] }) as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.jsonBytes,
    requestTimeout: 120_000,
    trustProxy: settings.trustProxy,
    // Requests that arrive during a shutdown get their answer, and then the connection closes.
    return503OnClosing: false,
    frameworkErrors: sendError,
  });

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler<z.ZodType>(({ schema }) => serializerFor(schema));
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw notFound('route');
  });

  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, {}) : parseJson(request, body, done)),
  );
  await app.register(multipart, {
    limits: { fileSize: LIMITS.photoBytes, files: 1, parts: 10, fieldSize: 1024 },
  });

  app.addHook('onRequest', (_request, reply, done) => {
    noteRequest();
    reply.headers({ 'X-Content-Type-Options': 'nosniff', 'Cache-Control': 'no-store' });
    done();
  });
  // Any origin may call: only a bearer token grants anything, and a browser never adds one itself.
  await app.register(cors, {
    methods: 'GET,POST,PUT,PATCH,DELETE',
    exposedHeaders: 'ETag,Retry-After',
    maxAge: 7_200,
  });
  await app.register(compress, {
    threshold: 8_192,
    encodings: ['gzip'],
    globalDecompression: false,
  });
  await serveOpenApi(app);
  await app.register(serveConsole, { root: consoleDir });
  return app;
}
