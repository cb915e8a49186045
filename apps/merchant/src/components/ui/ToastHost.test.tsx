import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { toast } from '@/lib/toast';
import { ToastHost } from './ToastHost';

test('a notice that comes as the last one ends stays for its own time', async () => {
  jest.useFakeTimers();
  await render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ToastHost />
    </SafeAreaInsetsContext>,
  );
  await act(() => toast.success('Saved'));
  await act(() => jest.advanceTimersByTimeAsync(2990));

  // The first notice's time runs out before React has drawn the second.
  await act(() => {
    toast.error('Not sent');
    jest.advanceTimersByTime(20);
  });
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(screen.getByText('Not sent')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.queryByText('Not sent')).toBeNull();
});
