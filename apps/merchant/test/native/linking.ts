// React Native's own stand-in returns no promise. expo-linking calls the same functions.
import { Linking } from 'react-native';
import { nativeError, onIos, phone } from './phone';

jest.mocked(Linking.openURL).mockImplementation(async (url) => {
  if (url.startsWith('tel:') && !phone.dials) {
    const message = onIos ? `Unable to open URL: ${url}` : `Could not open URL '${url}'`;
    throw nativeError('EUNSPECIFIED', message);
  }
  phone.opened.push(url);
  return true;
});

// Android shows an app only the schemes that its manifest queries, which is https alone.
jest
  .mocked(Linking.canOpenURL)
  .mockImplementation(async (url) => url.startsWith('https:') || (onIos && phone.dials));

jest
  .mocked(Linking.openSettings)
  .mockImplementation(async () => void phone.opened.push('settings'));
