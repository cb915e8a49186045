import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import { getDevicePushTokenAsync } from 'expo-notifications';
import type { SystemAddress } from './notificationTypes';

/** Without the internet, iOS neither gives a token nor fails. */
const ANSWER_WITHIN = 10_000;

/** How each system words a build without push. Neither gives that an error code of its own. */
const NO_CREDENTIALS = /aps-environment|googleServicesFile/;

async function askSystem(): Promise<SystemAddress> {
  try {
    const { type, data } = await getDevicePushTokenAsync();
    // A token of a build that is signed for development works only at Apple's sandbox.
    const sandbox =
      type === 'ios' && (await getIosPushNotificationServiceEnvironmentAsync()) === 'development';
    return { token: `${sandbox ? 'ios-sandbox' : type}:${data}` };
  } catch (cause) {
    const error = (cause as Error).message;
    return NO_CREDENTIALS.test(error) ? { lacking: 'credentials' } : { lacking: 'answer', error };
  }
}

export function systemAddress(): Promise<SystemAddress> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve({ lacking: 'answer' }), ANSWER_WITHIN);
    void askSystem()
      .then(resolve)
      .finally(() => clearTimeout(timer));
  });
}
