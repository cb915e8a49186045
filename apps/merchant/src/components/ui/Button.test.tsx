import { act, render, screen } from '@testing-library/react-native';
import { Button } from './Button';

test('a loading button is disabled at once, and spins only if the wait lasts', async () => {
  jest.useFakeTimers();
  const spinner = () => screen.queryByRole('progressbar', { includeHiddenElements: true });
  await render(<Button loading label="Accept" onPress={jest.fn()} />);
  expect(screen.getByRole('button')).toBeDisabled();
  expect(spinner()).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(300));
  expect(spinner()).not.toBeNull();

  await screen.rerender(<Button label="Accept" onPress={jest.fn()} />);
  expect(spinner()).toBeNull();
});
