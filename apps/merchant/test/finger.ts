// A plain `fireEvent.press` has no point on the screen, so the tap guard lets it through, as it
// does a screen reader's. `touch` is a finger, which it checks.
import { act, fireEvent } from '@testing-library/react-native';
import { View } from 'react-native';

// Nothing is laid out under Node.
Object.assign(View.prototype, {
  getBoundingClientRect: () => ({ x: 0, y: 0, width: 44, height: 44 }),
});

export async function touch(element, { pageX = 100, pageY = 100 } = {}) {
  await fireEvent.press(element, { nativeEvent: { pageX, pageY } });
  await act(() => jest.advanceTimersByTimeAsync(50));
}
