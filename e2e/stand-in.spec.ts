import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { startDemo } from '@roq/demo';
import { expect, test } from './support/test';
import { zoneAtHour } from './support/zone';

const CLI = fileURLToPath(new URL('../apps/stand-in/src/cli/main.ts', import.meta.url));

test("the demo's link signs in, and the stand-in's command line is a customer there", async ({
  page,
}) => {
  test.slow();
  const demo = await startDemo({ port: '0', timeZone: zoneAtHour(19) });
  const { serverUrl, tableCodes, queueCode } = demo.venue;
  const standIn = async (...words: string[]) =>
    (
      await promisify(execFile)(process.execPath, [
        '--import',
        'tsx',
        CLI,
        '--url',
        serverUrl,
        ...words,
      ])
    ).stdout;

  try {
    const sittings = (await demo.api.sittings.list()).items;
    expect(sittings.flatMap(({ tableIds }) => tableIds)).toHaveLength(10);
    expect(sittings.filter(({ bills }) => bills.length === 2)).toHaveLength(1);
    expect((await demo.api.reports.history()).totalCents).toBeGreaterThan(40_000);

    const receipt = await standIn('order', tableCodes[0]!, '2x DUMPLINGS', 'jasmine');
    const [, number, token] = /#(\d+), \$21\.50.*--as (\S+)/s.exec(receipt) ?? [];
    await page.goto(`${demo.appUrl}/orders#token=${demo.token}`);
    const card = page.getByTestId(`order-${number}`);
    await card.getByRole('button', { name: /^Accept/ }).click();
    await expect.poll(() => standIn('pushes', '--as', token!)).toContain('Push: Order received');

    const [, pickupCode] = /Pickup code: (\S+)/.exec(receipt)!;
    expect(await standIn('bill', pickupCode!, '--as', token!)).toMatch(
      /2× Pork dumplings {2}\$18\.00\n.*\nService .*\nTax .*\nTotal .*\nOpen/s,
    );

    expect(await standIn('queue', queueCode, '4')).toContain('place 5 in line');
    await expect(standIn('order', tableCodes[0]!, 'noodles')).rejects.toThrow(/could be .*Dan dan/);
  } finally {
    await page.close();
    await demo.close();
  }
});
