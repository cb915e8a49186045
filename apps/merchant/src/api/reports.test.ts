import { phone } from '@test/native/phone';
import { api } from '@/sync/client';
import { exportSpendCsv } from './reports';

const CSV = 'number,name\r\n1,牛肉麵🍜\r\n';

test.each([
  ['kept', `\ufeff${CSV}`],
  ['dropped', CSV],
])('the shared CSV has one byte-order mark when decoding %s it', async (_, answer) => {
  jest.spyOn(api.reports, 'queueSpendCsv').mockResolvedValue(answer);
  await exportSpendCsv({ from: '2027-01-01', to: '2027-01-06' });

  const name = 'queue-spend-2027-01-01-to-2027-01-06.csv';
  expect(phone.shared).toEqual([{ name, mimeType: 'text/csv', text: `\ufeff${CSV}` }]);
});
