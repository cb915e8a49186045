import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { ConfirmDialog } from './ConfirmDialog';
import { Sheet } from './Sheet';

jest.useFakeTimers();
const onClose = jest.fn();
const backHandlers = new Set<() => boolean>();
const pressBack = () => act(async () => void [...backHandlers].reverse().some((back) => back()));

function openSheet(dirty = false) {
  return render(
    <PaperProvider>
      <Sheet title="Note" dirty={dirty} onClose={onClose}>
        {null}
      </Sheet>
      <ConfirmDialog />
    </PaperProvider>,
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  BackHandler.addEventListener = (_type, handler: any) => {
    backHandlers.add(handler);
    return { remove: () => void backHandlers.delete(handler) };
  };
});

test('a sheet puts away the keyboard that would cover it', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await openSheet();
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('Back closes a sheet', async () => {
  await openSheet();
  await pressBack();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('Back asks before unsaved input is lost, and Back again keeps it', async () => {
  await openSheet(true);
  await pressBack();
  expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  await pressBack();
  expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
  expect(onClose).not.toHaveBeenCalled();

  await pressBack();
  await fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  expect(onClose).toHaveBeenCalledTimes(1);
});
