import { routes } from '@roq/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { server } from '@test/fakeServer';
import { bytesAt } from '@test/native/files';
import { phone } from '@test/native/phone';
import { renderApp, tap } from '@test/renderApp';

const tea = {
  name: 'Tea',
  category: 'Hot',
  priceCents: 200,
  description: '',
  onSale: true,
  sizes: [],
};

test("picked files and pasted rows are both sent as the phone's own files", async () => {
  const append = jest.spyOn(FormData.prototype, 'append');
  const sentText = async () => String(await bytesAt(append.mock.lastCall[1].uri));
  server.on(routes.menuImports.preview, () => ({
    dishes: [tea],
    problems: [],
    headings: [],
    format: 'Square',
  }));
  server.on(routes.menuImports.create, () => ({ added: 1, changed: 0, unchanged: 0 }));
  await renderApp('/import-menu');

  phone.backsOut = true;
  await tap('Choose a file');
  phone.document.content = new Uint8Array(5 * 2 ** 20 + 1);
  await tap('Choose a file');
  expect(screen.getByText(/at most 5 MB/)).toBeOnTheScreen();
  expect(server.sentTo(routes.menuImports.preview)).toEqual([]);

  phone.document.content = 'Dish,Price';
  await tap('Choose a file');
  expect(await sentText()).toBe('Dish,Price');

  await tap('Start over');
  await fireEvent.changeText(screen.getByLabelText('Or paste rows'), 'Thé;2');
  await tap('Check the rows');
  expect(await sentText()).toBe('Thé;2');
  await tap('Import 1 dish');
  expect(server.sentTo(routes.menuImports.create)[0].body).toEqual({ dishes: [tea] });
});
