// Work that makes a later tap quicker. It is done a piece at a time, while nobody taps.
import { startTransition, useEffect, useEffectEvent } from 'react';
import { whenIdle } from '@/device/idle';
import { useTapping } from './tapGuard';

const BETWEEN_JOBS = 200;

const jobs = new Set<() => void>();
let allowed = false;
let cancelNext: (() => void) | undefined;

function runNext(): void {
  cancelNext = undefined;
  const [job] = jobs;
  if (job && !useTapping.getState()) {
    jobs.delete(job);
    startTransition(job);
  }
  planNext();
}

function planNext(): void {
  if (cancelNext || !allowed || jobs.size === 0) return;
  const timer = setTimeout(() => (cancelNext = whenIdle(runNext)), BETWEEN_JOBS);
  cancelNext = () => clearTimeout(timer);
}

/** The tabs' focus effect: jobs wait while a screen above them is in use. */
export function allowSpareTime(): () => void {
  allowed = true;
  planNext();
  return () => {
    allowed = false;
    cancelNext?.();
    cancelNext = undefined;
  };
}

/** Returns the function that withdraws the job. */
export function inSpareTime(job: () => void): () => void {
  jobs.add(job);
  planNext();
  return () => void jobs.delete(job);
}

/** Runs `job` once, each time that it becomes `wanted`. */
export function useSpareTime(wanted: boolean, job: () => void): void {
  const run = useEffectEvent(job);
  useEffect(() => (wanted ? inSpareTime(() => run()) : undefined), [wanted]);
}
