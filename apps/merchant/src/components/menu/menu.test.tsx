import { Refusal, routes } from '@roq/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DishThumbnail } from '@/components/menu/DishThumbnail';
import { page, server } from '@test/fakeServer';
import { pass, renderApp } from '@test/renderApp';

// Each row draws one thumbnail, so its calls tell which rows rendered.
jest.mock('@/components/menu/DishThumbnail', () => ({ DishThumbnail: jest.fn(() => null) }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ exists: true })) }));
jest.mock('@/device/photos', () => ({
  pickPhoto: async () => ({ uri: 'file:///IMG_1.heic' }),
  toUploadable: async () => 'file:///small.jpg',
}));

const dishes = ['Soup', 'Rice', 'Tea'].map((name, sort) => ({
  id: name,
  version: 1,
  categoryId: 'mains',
  name,
  sort,
  priceCents: 900,
  description: '',
  channels: ['dine_in'],
  optionGroupIds: [],
  photoUrl: null,
  onSale: true,
  offSaleReason: null,
  backOnSaleAt: null,
  stock: null,
}));
const [soup, rice] = dishes;
const takenOff = { version: 2, onSale: false, offSaleReason: 'taken_off' };

const toggle = (name) => screen.getByRole('switch', { name: `${name} on sale` });
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

beforeEach(() => {
  server.on(routes.categories.list, () => page([{ id: 'mains', version: 1, name: 'Mains' }]));
  server.on(routes.menuItems.list, () => page(dishes));
});

test('a tap and an event each render one row', async () => {
  server.on(routes.menuItems.update, () => ({ ...soup, ...takenOff }));
  await renderApp('/menu');
  await act(() => server.sockets.at(-1).accept());
  await pass(100);
  const rendered = () => [...new Set(DishThumbnail.mock.calls.map(([{ dish }]) => dish.name))];

  DishThumbnail.mockClear();
  await fireEvent.press(toggle('Soup'));
  await pass(100);
  expect(toggle('Soup')).not.toBeChecked();
  expect(rendered()).toEqual(['Soup']);

  DishThumbnail.mockClear();
  const event = { type: 'menuItem', data: { ...rice, ...takenOff } };
  await act(() => server.sockets.at(-1).receive(event));
  await pass(100);
  expect(toggle('Rice')).not.toBeChecked();
  expect(rendered()).toEqual(['Rice']);
});

test('quick taps reach the server in their order, and a refused one is rolled back', async () => {
  const answers = [];
  server.on(routes.menuItems.update, () => new Promise((...settle) => answers.push(settle)));
  await renderApp('/menu');
  await fireEvent.press(toggle('Soup'));
  await fireEvent.press(toggle('Soup'));
  await pass(100);
  expect(answers).toHaveLength(1);

  answers[0][0]({ ...soup, ...takenOff });
  await pass(100);
  expect(toggle('Soup')).toBeChecked();

  answers[1][1](new Refusal('rate_limited', 'Too many requests.'));
  await pass(100);
  const sent = server.sentTo(routes.menuItems.update).map(({ body }) => body);
  expect(sent).toEqual([{ onSale: false }, { onSale: true }]);
  expect(toggle('Soup')).not.toBeChecked();
  expect(screen.getByText('Too many requests.')).toBeOnTheScreen();
});

test("a photo is sent as the phone's own file, and only its url is changed", async () => {
  const url = '/media/00000000-0000-4000-8000-000000000000';
  const append = jest.spyOn(FormData.prototype, 'append');
  server.on(routes.media.upload, () => ({ url }));
  server.on(routes.menuItems.update, () => ({ ...soup, version: 2, photoUrl: url }));
  await renderApp('/dishes/Soup');
  await press('Take photo');
  await pass(100);
  await press('Save');
  await pass(100);

  const file = { uri: 'file:///small.jpg', name: 'photo.jpg', type: 'image/jpeg' };
  expect(append).toHaveBeenCalledWith('file', file);
  const [{ body }] = server.sentTo(routes.menuItems.update);
  expect(body).toEqual({ photoUrl: url, expected: { photoUrl: null } });
});

test('a burst of events, as from an import, loses none and ends on the newest', async () => {
  await renderApp('/menu');
  const socket = server.sockets.at(-1);
  await act(() => socket.accept());
  await pass(100);
  await act(() => {
    for (const dish of dishes) socket.receive({ type: 'menuItem', data: { ...dish, ...takenOff } });
    socket.receive({ type: 'menuItem', data: { ...rice, version: 3 } });
    socket.receive({ type: 'removed', data: { type: 'menuItem', id: 'Tea' } });
  });
  await pass(300);
  expect(toggle('Soup')).not.toBeChecked();
  expect(toggle('Rice')).toBeChecked();
  expect(screen.queryByText('Tea')).toBeNull();
});
