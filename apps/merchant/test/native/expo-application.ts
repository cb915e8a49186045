import { nativeError, onIos, phone } from './phone';

/** It reads the provisioning profile, which an app from the App Store does not have. */
export async function getIosPushNotificationServiceEnvironmentAsync() {
  if (!onIos) throw nativeError('ERR_UNAVAILABLE', 'The method is not available on android');
  return phone.push === 'development' ? 'development' : null;
}
