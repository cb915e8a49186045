// A store's writes take turns under its lock, each waiting for a sync. Requests that would have
// queued for that lock share one transaction instead. None ever waits for company.
import { setImmediate as nextTurn } from 'node:timers/promises';

const LARGEST_GROUP = 64;
/** A second group waits at the database's lock, so that it starts the moment the first commits. */
const MOST_UNDER_WAY = 2;
/** Fewer than this are better off waiting for the next group than starting one. */
const WORTH_A_SECOND_GROUP = 10;

interface Waiting<Request, Result> {
  request: Request;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

interface Line<Request, Result> {
  queue: Waiting<Request, Result>[];
  underWay: number;
}

export class GroupCommit<Request, Result> {
  private readonly lines = new Map<string, Line<Request, Result>>();

  /** `commit` answers with an outcome for each request. If it throws, they all fail. */
  constructor(
    private readonly commit: (storeId: string, requests: Request[]) => Promise<(Result | Error)[]>,
  ) {}

  /** Resolves once the request's transaction is committed. */
  add(storeId: string, request: Request): Promise<Result> {
    return new Promise((resolve, reject) => {
      const line = this.lines.get(storeId) ?? { queue: [], underWay: 0 };
      this.lines.set(storeId, line);
      line.queue.push({ request, resolve, reject });
      this.startIfDue(storeId, line);
    });
  }

  private startIfDue(storeId: string, line: Line<Request, Result>): void {
    const enough = line.underWay === 0 ? 1 : WORTH_A_SECOND_GROUP;
    if (line.underWay < MOST_UNDER_WAY && line.queue.length >= enough) void this.run(storeId, line);
    else if (line.underWay === 0) this.lines.delete(storeId);
  }

  private async run(storeId: string, line: Line<Request, Result>): Promise<void> {
    line.underWay++;
    // Lets in the requests that have arrived and are not parsed yet.
    await nextTurn();
    const group = line.queue.splice(0, LARGEST_GROUP);
    try {
      const requests = group.map(({ request }) => request);
      const outcomes = group.length > 0 ? await this.commit(storeId, requests) : [];
      outcomes.forEach((outcome, at) =>
        outcome instanceof Error ? group[at]?.reject(outcome) : group[at]?.resolve(outcome),
      );
    } catch (error) {
      for (const { reject } of group) reject(error);
    }
    line.underWay--;
    this.startIfDue(storeId, line);
  }
}
