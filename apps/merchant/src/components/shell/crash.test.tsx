import { routes } from '@roq/domain';
import * as Sentry from '@sentry/react-native';
import { server } from '@test/fakeServer';
import { pass, renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

test('a screen that breaks is reported, keeps the socket open, and offers a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  server.on(routes.passkeys.list, () => ({ items: null }));
  await renderApp('/account');
  await screen.findByText('Something went wrong');
  expect(Sentry.captureException).toHaveBeenCalled();
  expect(server.sockets.map(({ closed }) => closed)).toEqual([false]);

  await fireEvent.press(screen.getByRole('button', { name: 'Back to the Dashboard' }));
  await pass(100);
  expect(screen.getByRole('heading', { name: 'Dashboard' })).toBeOnTheScreen();
});
