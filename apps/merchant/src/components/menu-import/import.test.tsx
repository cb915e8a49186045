import { routes } from '@roq/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { server } from '@test/fakeServer';
import { renderApp, tap } from '@test/renderApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache/' },
  File: jest.fn((folder, name) => ({ uri: folder + name, create: jest.fn(), write: jest.fn() })),
}));

const tea = {
  name: 'Tea',
  category: 'Hot',
  priceCents: 200,
  description: '',
  onSale: true,
  sizes: [],
};
const picks = (size) =>
  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: 'file:///cache/DocumentPicker/1.csv', name: 'menu.csv', size }],
  });
let append;

beforeEach(async () => {
  append = jest.spyOn(FormData.prototype, 'append');
  server.on(routes.menuImports.preview, () => ({
    dishes: [tea],
    problems: [],
    headings: [],
    format: 'Square',
  }));
  server.on(routes.menuImports.create, () => ({ added: 1, changed: 0, unchanged: 0 }));
  await renderApp('/import-menu');
});

test('a picked file is sent by its address, unless it is too large', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await tap('Choose a file');
  picks(6 * 2 ** 20);
  await tap('Choose a file');
  expect(screen.getByText(/at most 5 MB/)).toBeOnTheScreen();
  expect(server.sentTo(routes.menuImports.preview)).toEqual([]);

  picks(900);
  await tap('Choose a file');
  expect(append.mock.lastCall).toMatchObject([
    'file',
    { uri: 'file:///cache/DocumentPicker/1.csv' },
  ]);
  await tap('Import 1 dish');
  expect(server.sentTo(routes.menuImports.create)[0].body).toEqual({ dishes: [tea] });
});

test('pasted rows go as a file, since a phone cannot put text in a form as one', async () => {
  await fireEvent.changeText(screen.getByLabelText('Or paste rows'), 'Tea;2');
  await tap('Check the rows');
  const file = File.mock.results.at(-1).value;
  expect(file.write).toHaveBeenCalledWith('Tea;2');
  expect(append.mock.lastCall).toMatchObject(['file', { uri: file.uri }]);
});
