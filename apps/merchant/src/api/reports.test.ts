import { shareAsync } from 'expo-sharing';
import { api } from '@/sync/client';
import { exportSpendCsv } from './reports';

const mockFiles = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(folder, name) {
    const uri = `${folder}/${name}`;
    return { uri, create: jest.fn(), write: (content) => mockFiles.set(uri, content) };
  },
}));

const CSV = 'number,name\r\n1,牛肉麵🍜\r\n';

test.each([
  ['kept', `\ufeff${CSV}`],
  ['dropped', CSV],
])('the shared CSV has one byte-order mark when decoding %s it', async (_, answer) => {
  jest.spyOn(api.reports, 'queueSpendCsv').mockResolvedValue(answer);
  await exportSpendCsv({ from: '2027-01-01', to: '2027-01-06' });

  const uri = 'file:///cache/queue-spend-2027-01-01-to-2027-01-06.csv';
  expect(mockFiles.get(uri)).toBe(`\ufeff${CSV}`);
  expect(shareAsync).toHaveBeenCalledWith(uri, expect.objectContaining({ mimeType: 'text/csv' }));
});
