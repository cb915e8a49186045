// A store's writes take turns under its lock, each waiting for a sync. Requests that would have
// queued for that lock share one transaction instead. None ever waits for company.
import { setImmediate as nextTurn } from 'node:timers/promises';

const LARGEST_GROUP = 64;

interface Waiting<Request, Result> {
  request: Request;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

export class GroupCommit<Request, Result> {
  private readonly queues = new Map<string, Waiting<Request, Result>[]>();

  /** `commit` answers with an outcome for each request. If it throws, they all fail. */
  constructor(
    private readonly commit: (storeId: string, requests: Request[]) => Promise<(Result | Error)[]>,
  ) {}

  /** Resolves once the request's transaction is committed. */
  add(storeId: string, request: Request): Promise<Result> {
    return new Promise((resolve, reject) => {
      const queue = this.queues.get(storeId);
      if (queue) queue.push({ request, resolve, reject });
      else void this.drain(storeId, [{ request, resolve, reject }]);
    });
  }

  private async drain(storeId: string, queue: Waiting<Request, Result>[]): Promise<void> {
    this.queues.set(storeId, queue);
    while (queue.length > 0) {
      // Lets in the requests that have arrived and are not parsed yet.
      await nextTurn();
      const group = queue.splice(0, LARGEST_GROUP);
      try {
        const outcomes = await this.commit(
          storeId,
          group.map(({ request }) => request),
        );
        outcomes.forEach((outcome, at) =>
          outcome instanceof Error ? group[at]?.reject(outcome) : group[at]?.resolve(outcome),
        );
      } catch (error) {
        for (const { reject } of group) reject(error);
      }
    }
    this.queues.delete(storeId);
  }
}
