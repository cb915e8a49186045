/** Runs `work` once the thread has nothing else to do. Returns the function that cancels it. */
export function whenIdle(work: () => void): () => void {
  const request = requestIdleCallback(work);
  return () => cancelIdleCallback(request);
}
