// Binds handlers to the routes of the domain. Who may call, what is valid and what is retried
// safely all come from the route, so no handler can forget them.
import {
  errorBodySchema,
  honoursIdempotencyKey,
  mayCall,
  notFound,
  Refusal,
  requestBodyOf,
  type Access,
  type Page,
  type ParsedOf,
  type Records,
  type ResponseOf,
  type Route,
} from '@roq/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import type { AccountCaller, Callers, DisplayCaller, MemberCaller } from './callers';
import { once, type Attempt } from '../db/idempotency';
import { wholeList } from '../db/paging';
import type { Customer, RowType } from '../db/schema';
import type { StoreReader } from '../db/store-reader';
import type { StoreWriter } from '../db/store-writer';
import { digest } from '../secrets';
import type { Services } from '../services';
import { bearerToken } from './bearer';
import { requireAsSeen, subjectAt, type SubjectFinder } from './expected';
import type { RateLimits } from './rate-limits';

interface CallerByAccess {
  public: null;
  account: AccountCaller;
  staff: MemberCaller;
  owner: MemberCaller;
  customer: Customer;
  display: DisplayCaller;
}
type Caller = CallerByAccess[Access];

export type Call<R extends Route> = ParsedOf<R> & {
  caller: CallerByAccess[R['access']];
  /** Set when a signed-in POST was given a key. */
  attempt: Attempt | undefined;
  request: FastifyRequest;
  reply: FastifyReply;
};

/** A handler answers with the route's response, or with the reply that it has sent itself. */
type Answer<R extends Route> = ResponseOf<R> | Promise<ResponseOf<R> | FastifyReply>;
type MemberRoute = Route & { access: 'staff' | 'owner' };

const keyHeader = z.looseObject({ 'idempotency-key': z.string().min(1).max(255).optional() });

export class Endpoints {
  private readonly callerOf = new WeakMap<FastifyRequest, Caller>();

  constructor(
    private readonly app: FastifyInstance,
    private readonly services: Services,
    readonly callers: Callers,
    private readonly limits: RateLimits,
  ) {}

  on<R extends Route>(route: R, handle: (call: Call<R>) => Answer<R>): void {
    if (route.method === 'PATCH') throw new Error(`Bind PATCH ${route.path} with api.write.`);
    this.bind(route, handle);
  }

  private bind<R extends Route>(route: R, handle: (call: Call<R>) => Answer<R>): void {
    this.app.route({
      method: route.method,
      url: route.path,
      schema: schemaOf(route),
      bodyLimit: route.bodyBytes,
      onRequest: async (request, reply) => {
        this.callerOf.set(request, await this.identify(route, request));
        await this.limits.countAttempt(route, reply);
      },
      preValidation: (request, _reply, done) => {
        if (request.isMultipart() && !route.upload) {
          return done(new Refusal('unsupported_media', 'Send the body as JSON.'));
        }
        request.body ??= {};
        done();
      },
      handler: async (request, reply) => {
        const { params, query, body } = request;
        const caller = this.callerOf.get(request) ?? null;
        const attempt = attemptOf(route, request, caller);
        reply.code(route.creates ? 201 : 200);
        const call: unknown = { params, query, body, caller, attempt, request, reply };
        return this.limits.withinRoomShare(route, reply, () => handle(call as Call<R>));
      },
    });
  }

  /** A member's read of their own store. */
  read<R extends MemberRoute>(
    route: R,
    handle: (reader: StoreReader, call: Call<R>) => Answer<R>,
  ): void {
    this.on(route, (call) => handle(this.services.database.reader(call.caller.store), call));
  }

  /** All of the store's records of one type, on one page. */
  list<Type extends RowType>(
    route: MemberRoute & { response: z.ZodType<Page<Records[Type]>> },
    type: Type,
    order?: (a: Records[Type], b: Records[Type]) => number,
  ): void {
    this.read(route, async (reader) => {
      const records = await reader.all(type);
      return wholeList(order ? records.sort(order) : records);
    });
  }

  /**
   * A member's change to their own store, in one transaction. A PATCH's `expected` is checked here,
   * against what its path names unless `findSubject` is given, and the handler never sees it.
   */
  write<R extends MemberRoute>(
    route: R,
    handle: (writer: StoreWriter, call: Call<R>) => Answer<R>,
    findSubject?: SubjectFinder<z.output<R['params']>>,
  ): void {
    const find = route.method === 'PATCH' && (findSubject ?? subjectAt(route.path));
    this.bind(route, (call) =>
      this.writeOnce(call.caller.store.id, call.attempt, async (writer) => {
        writer.actor = call.caller;
        if (!find) return handle(writer, call);
        const { expected, ...body } = call.request.body as { expected?: object };
        if (expected) requireAsSeen(await find(writer, call.request.params as never), expected);
        return handle(writer, { ...call, body });
      }),
    );
  }

  writeOnce<Result>(
    storeId: string,
    attempt: Attempt | undefined,
    work: (writer: StoreWriter) => Result | Promise<Result>,
  ): Promise<Result> {
    return this.services.database.writeStore(storeId, (writer) =>
      once({ transaction: writer.transaction, storeId, at: writer.at }, attempt, () =>
        work(writer),
      ),
    );
  }

  private async identify(route: Route, request: FastifyRequest): Promise<Caller> {
    if (route.access === 'public') return null;
    const token = bearerToken(request);
    if (route.access !== 'staff' && route.access !== 'owner')
      return this.callers[route.access](token);

    const caller = await this.callers.member(token);
    const { id } = request.params as { id?: string };
    if (route.path.startsWith('/stores/') && id?.toLowerCase() !== caller.store.id) {
      throw notFound('store');
    }
    if (!mayCall(caller.member.role, route))
      throw new Refusal('forbidden', 'Only the owner can do this.');
    return caller;
  }
}

function attemptOf(route: Route, request: FastifyRequest, caller: Caller): Attempt | undefined {
  const key = request.headers['idempotency-key'];
  if (!honoursIdempotencyKey(route) || !key || !caller) return undefined;
  // The member, where there is one: an account that joins another store starts afresh.
  const who = 'store' in caller ? caller.member.id : 'user' in caller ? caller.user.id : caller.id;
  return {
    keyHash: digest(JSON.stringify([who, route.path, request.params, key])),
    bodyHash: digest(route.body ? JSON.stringify(request.body) : ''),
    maySeeKeptAnswer: route.access !== 'customer',
  };
}

function schemaOf(route: Route): FastifySchema {
  const success = route.produces
    ? { content: { [route.produces]: { schema: z.string() } } }
    : route.response;
  return {
    summary: route.summary,
    tags: [route.path.split('/')[1] ?? ''],
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    ...{ 'x-access': route.access },
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: requestBodyOf(route) }),
    ...(honoursIdempotencyKey(route) && { headers: keyHeader }),
    ...(route.upload && { consumes: ['multipart/form-data'] }),
    response: { [route.creates ? 201 : 200]: success, default: errorBodySchema },
  };
}
