import { formatCode, notFound, routes } from '@roq/domain';
import { page, server } from '@test/fakeServer';
import { openKitchen } from '@test/kitchen';
import { interruptCamera, showCode } from '@test/native/expo-camera';
import { phone } from '@test/native/phone';
import { anOrder } from '@test/records';
import { pass } from '@test/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

const id = '00000000-0000-4000-8000-000000000001';
const order = anOrder({ id, number: '42', channel: 'takeout', table: null, state: 'preparing' });
const code = (kind, secret = 'A1') => formatCode({ kind, id, secret });
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

async function hold(data, frames = 1) {
  for (let frame = 0; frame < frames; frame++) {
    await act(() => void showCode(data));
    await pass(300);
  }
}

test('a code held in view acts once, and an order that is not ready is advanced first', async () => {
  const kitchen = await openKitchen('/scan', [order]);
  server.on(routes.orders.scan, () => order);
  server.on(routes.orders.transition, ({ body }) => kitchen.save(order, { state: body.next }));
  server.on(routes.orders.checkout, () =>
    kitchen.save(order, { state: 'archived', archivedAt: order.createdAt }),
  );
  await hold(code('order'), 3);
  expect(screen.getByText('Not ready yet')).toBeOnTheScreen();
  expect(screen.getByText('$12.50')).toBeOnTheScreen();

  await press('Ready');
  await hold(code('order'), 5);
  await press('Check out and archive');
  await hold(code('order'), 5);
  expect(server.sentTo(routes.orders.checkout)[0].body).toMatchObject({ expectedState: 'ready' });
  await press('Scan the next');
  await hold(code('order'), 5);
  expect(server.sentTo(routes.orders.scan)).toHaveLength(1);
  expect(screen.queryByText('Pickup')).toBeNull();
});

test('unknown, foreign and queue codes get an error', async () => {
  await openKitchen('/scan');
  server.on(routes.orders.scan, () => {
    throw notFound('order');
  });
  await hold('https://example.com');
  expect(screen.getByText('That is not a pickup code.')).toBeOnTheScreen();
  await hold(code('queue'));
  expect(screen.getByText('That is a queue code, not a pickup code.')).toBeOnTheScreen();
  await hold(code('order', 'FOREIGN'), 5);
  expect(screen.getByText("That code is not one of this store's orders.")).toBeOnTheScreen();
  expect(server.sentTo(routes.orders.scan)).toHaveLength(1);
});

test('with the camera denied, settings are a tap away and pickup by number still works', async () => {
  phone.cameraAllowed = false;
  const ready = { ...order, state: 'ready' as const };
  const yesterday = { ...order, id: 'old', state: 'archived', archivedAt: order.createdAt };
  await openKitchen('/scan', [ready]);
  server.on(routes.orders.findByNumber, ({ query }) =>
    page(query.number === '42' ? [ready, yesterday] : []),
  );
  expect(screen.queryByTestId('camera')).toBeNull();
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await fireEvent.changeText(screen.getByLabelText('Order number'), '7');
  await press('Find');
  await screen.findByText('No recent order has the number 7.');
  await fireEvent.changeText(screen.getByLabelText('Order number'), ' #４２');
  await press('Find');
  expect(await screen.findByRole('button', { name: 'Check out and archive' })).toBeEnabled();
});

test('a camera that was interrupted can be started again', async () => {
  await openKitchen('/scan');
  await act(interruptCamera);
  await press('Try again');
  await hold('https://example.com');
  expect(screen.getByText('That is not a pickup code.')).toBeOnTheScreen();
});
