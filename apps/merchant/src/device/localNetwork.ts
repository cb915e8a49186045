import { AppState, Platform } from 'react-native';

export const asksForLocalNetwork = Platform.OS === 'ios';

const LOOK_EVERY = 1000;

/**
 * iOS refuses an app's first request to the local network while it asks the user, and does not tell
 * the answer. The app is inactive for as long as the question is up, so try again after that.
 */
export async function pastLocalNetworkPrompt(attempt: () => Promise<boolean>): Promise<boolean> {
  if (await attempt()) return true;
  if (!asksForLocalNetwork) return false;
  do await new Promise((resolve) => setTimeout(resolve, LOOK_EVERY));
  while (AppState.currentState === 'inactive');
  return attempt();
}
