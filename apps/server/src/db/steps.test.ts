import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { aheadOfLongWork, letOthersIn } from './steps';

test('long work waits for a transaction that is under way, though not for ever', async () => {
  const order: string[] = [];
  const transaction = aheadOfLongWork(() => sleep(10).then(() => order.push('transaction')));
  await letOthersIn().then(() => order.push('step'));
  await transaction;
  expect(order).toEqual(['transaction', 'step']);

  await aheadOfLongWork(letOthersIn);
});
