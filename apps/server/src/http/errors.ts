import { ERROR_STATUS, LIMITS, notFound, Refusal, type ErrorBody } from '@roq/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { diskFull } from '../db/health';

const MOST_ISSUES = 10;
const MEGABYTE = 1024 * 1024;

// SQLSTATEs for a lost connection, exhausted resources, a shutdown, a failing disk and a read-only
// database; then the network's codes.
const OUTAGE_CODE =
  /^(08|53|57|58|25P03|25006|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E\w+UNREACH|ENOENT)/;
const OUTAGE_MESSAGE = /^Connection terminated|timeout exceeded|Query read timeout|not queryable/;
const DISK_FULL = '53100';

function invalid({ validation = [], validationContext }: FastifyError): Refusal {
  if (validationContext === 'params') return notFound('record');
  const issues = validation.slice(0, MOST_ISSUES).map(({ instancePath, message }) => ({
    path: instancePath.slice(1).replaceAll('/', '.'),
    message,
  }));
  const [first] = issues;
  const message = `${first?.path || validationContext}: ${first?.message}`;
  return new Refusal('invalid_request', message, { issues });
}

function refusalFor(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validation) return invalid(error);
  if (error.statusCode === 413) {
    const [json, photo] = [LIMITS.jsonBytes / MEGABYTE, LIMITS.photoBytes / MEGABYTE];
    return new Refusal('too_large', `Too large: a request holds ${json} MB, a photo ${photo} MB.`);
  }
  if (error.statusCode === 415) return new Refusal('unsupported_media', 'Send the body as JSON.');
  if (error.statusCode && error.statusCode < 500)
    return new Refusal('invalid_request', error.message);
  if (error.code === DISK_FULL) return diskFull();
  if (OUTAGE_CODE.test(error.code ?? '') || OUTAGE_MESSAGE.test(error.message)) {
    return new Refusal('database_unavailable', 'The database is not answering. Try again shortly.');
  }
  return new Refusal('internal', 'Something went wrong on the server. Try again.');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, details } = refusalFor(error);
  const status = ERROR_STATUS[code];
  if (status >= 500) {
    // Not the whole error: a database error can quote the row, with its customer's details.
    request.log.error({ code: error.code, route: request.routeOptions.url }, error.stack);
  }
  if (status === 429 && !reply.hasHeader('Retry-After')) {
    reply.header('Retry-After', details?.retryAfterSeconds ?? 60);
  }
  const body: ErrorBody = { code, message, details };
  void reply.code(status).type('application/json').send(JSON.stringify(body));
}
