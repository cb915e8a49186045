const lastInLine = new Map<string, Promise<unknown>>();

/** Sends requests about one subject one after another, so that the last tap is the one that stands. */
export function inTurn<Result>(subject: string, send: () => Promise<Result>): Promise<Result> {
  const turn = (lastInLine.get(subject) ?? Promise.resolve()).then(send, send);
  lastInLine.set(subject, turn);
  return turn.finally(() => {
    if (lastInLine.get(subject) === turn) lastInLine.delete(subject);
  });
}
