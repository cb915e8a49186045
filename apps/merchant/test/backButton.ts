import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

export const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

export function pressBack() {
  return act(async () => void DeviceEventEmitter.emit('hardwareBackPress'));
}
