import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { toast, useNotices } from '@/lib/toast';
import { NoticeSlot } from './Notices';

jest.useFakeTimers();
const pass = (milliseconds: number) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const undo = { label: 'Undo', onPress: jest.fn() };

beforeEach(async () => {
  useNotices.setState([], true);
  await render(<NoticeSlot />);
});

test('a notice that comes as the last one ends stays for its own time', async () => {
  await act(() => toast.success('Saved'));
  await pass(2990);
  await act(() => toast.error('Not sent'));
  await pass(5900);
  expect(screen.getByText('Not sent')).toBeOnTheScreen();
  await pass(200);
  expect(screen.queryByText('Not sent')).toBeNull();
});

test('Undo is offered for ten seconds, whatever news comes meanwhile', async () => {
  await act(() => toast.success('Skipped', { action: undo }));
  await act(() => toast.info('A reservation is requested'));
  expect(screen.getByText('A reservation is requested')).toBeOnTheScreen();
  expect(screen.getByText('Undo')).toBeOnTheScreen();
  await pass(9900);
  expect(screen.getByText('Undo')).toBeOnTheScreen();
  await pass(200);
  expect(screen.queryByText('Undo')).toBeNull();
});

test('a refusal outlasts the news that caused it, but not the success of a second try', async () => {
  await act(() => toast.error('The bill has changed'));
  await act(() => toast.info('Order 3 entered'));
  expect(screen.getByText('The bill has changed')).toBeOnTheScreen();
  await act(() => toast.success('Saved'));
  expect(screen.queryByText('The bill has changed')).toBeNull();
});

test('a notice leaves with its action', async () => {
  await act(() => toast.success('Skipped', { action: undo }));
  await fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(undo.onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Skipped')).toBeNull();
});
