import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { aheadOfLongWork, letOthersIn, noteRequest } from './steps';

test('long work waits for a transaction that is under way, though not for ever', async () => {
  const order: string[] = [];
  const transaction = aheadOfLongWork(() => sleep(10).then(() => order.push('transaction')));
  await letOthersIn().then(() => order.push('step'));
  await transaction;
  expect(order).toEqual(['transaction', 'step']);

  await aheadOfLongWork(letOthersIn);
});

test('it makes way for a request that has just come, and otherwise goes straight on', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => void vi.useRealTimers());
  async function stepsAtOnce() {
    const step = letOthersIn().then(() => true);
    const first = await Promise.race([step, nextTurn().then(() => nextTurn(false))]);
    await step;
    return first;
  }

  noteRequest();
  expect(await stepsAtOnce()).toBe(false);
  vi.advanceTimersByTime(1000);
  expect(await stepsAtOnce()).toBe(true);
});
