import { phone } from '@test/native/phone';
import { pass, renderApp, tap } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

const HIDDEN_TOO = { includeHiddenElements: true };

async function rest() {
  for (let step = 0; step < 10; step++) await pass(600);
}

test('an idle app mounts the Queue and the Menu, out of reach of a screen reader', async () => {
  await renderApp('/orders');
  expect(screen.queryByRole('heading', { name: 'Queue', ...HIDDEN_TOO })).toBeNull();
  await rest();
  for (const name of ['Queue', 'Menu']) {
    expect(screen.getByRole('heading', { name, ...HIDDEN_TOO })).toBeTruthy();
    expect(screen.queryByRole('heading', { name })).toBeNull();
  }
  expect(screen.queryByRole('heading', { name: 'New order', ...HIDDEN_TOO })).toBeNull();
  expect(phone.heard).toEqual([]);

  await tap(/^Queue/, 'tab');
  expect(screen.getByRole('heading', { name: 'Queue' })).toBeTruthy();
});

test('nothing is warmed under a screen that is in use', async () => {
  await renderApp('/account');
  await rest();
  expect(screen.queryByRole('heading', { name: 'Queue', ...HIDDEN_TOO })).toBeNull();
});
