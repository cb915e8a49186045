import { act, cleanup, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { useNotices } from '@/lib/toast';
import { useConnection } from '@/state/connection';
import { beginSession, chooseServer, endSession } from '@/state/session';
import { queryClient } from '@/sync/queryClient';

/** Lets timers and the answers that they wait for run. `renderApp` turns fake timers on. */
export function pass(milliseconds = 0) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function tap(name: string | RegExp, role = 'button') {
  await fireEvent.press(screen.getByRole(role, { name }));
  await pass(50);
}

/** The whole routed app, talking to the fake server. */
export async function renderApp(initialUrl = '/', { signedIn = true } = {}) {
  if (signedIn) {
    chooseServer('http://10.0.0.2:4000');
    beginSession('token');
  }
  await renderRouter('./src/app', { initialUrl });
  await pass(100);
}

afterEach(async () => {
  await cleanup();
  endSession();
  queryClient.clear();
  useNotices.setState([], true);
  useConnection.setState(useConnection.getInitialState());
});
