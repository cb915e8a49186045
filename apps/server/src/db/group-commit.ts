// A store's writes take turns under its lock, each waiting for a sync. Requests that would have
// queued for that lock share one transaction instead. None ever waits for company.
import { setImmediate as nextTurn } from 'node:timers/promises';

const LARGEST_GROUP = 64;
/** A second group waits at the database's lock, so that it starts the moment the first commits. */
const MOST_UNDER_WAY = 2;
/** Fewer than this are better off waiting for the next group than starting one. */
const WORTH_A_SECOND_GROUP = 14;

interface Waiting<Request, Result> {
  request: Request;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

interface Backlog<Request, Result> {
  queue: Waiting<Request, Result>[];
  underWay: number;
}

export class GroupCommit<Request, Result> {
  private readonly backlogs = new Map<string, Backlog<Request, Result>>();

  /** `commit` answers with an outcome for each request. If it throws, they all fail. */
  constructor(
    private readonly commit: (storeId: string, requests: Request[]) => Promise<(Result | Error)[]>,
  ) {}

  /** Resolves once the request's transaction is committed. */
  add(storeId: string, request: Request): Promise<Result> {
    return new Promise((resolve, reject) => {
      const backlog = this.backlogs.get(storeId) ?? { queue: [], underWay: 0 };
      this.backlogs.set(storeId, backlog);
      backlog.queue.push({ request, resolve, reject });
      this.startIfDue(storeId, backlog);
    });
  }

  private startIfDue(storeId: string, backlog: Backlog<Request, Result>): void {
    const enough = backlog.underWay === 0 ? 1 : WORTH_A_SECOND_GROUP;
    if (backlog.underWay < MOST_UNDER_WAY && backlog.queue.length >= enough)
      void this.run(storeId, backlog);
    else if (backlog.underWay === 0) this.backlogs.delete(storeId);
  }

  private async run(storeId: string, backlog: Backlog<Request, Result>): Promise<void> {
    backlog.underWay++;
    // Lets in the requests that have arrived and are not parsed yet.
    await nextTurn();
    const group = backlog.queue.splice(0, LARGEST_GROUP);
    try {
      const requests = group.map(({ request }) => request);
      const outcomes = group.length > 0 ? await this.commit(storeId, requests) : [];
      outcomes.forEach((outcome, at) =>
        outcome instanceof Error ? group[at]?.reject(outcome) : group[at]?.resolve(outcome),
      );
    } catch (error) {
      for (const { reject } of group) reject(error);
    }
    backlog.underWay--;
    this.startIfDue(storeId, backlog);
  }
}
