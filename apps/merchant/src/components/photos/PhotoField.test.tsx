import { nativeError, phone } from '@test/native/phone';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Picker from 'expo-image-picker';
import { PhotoField } from './PhotoField';

const onChange = jest.fn();
const onBusy = jest.fn();
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

beforeEach(async () => {
  jest.clearAllMocks();
  await render(<PhotoField value={null} onChange={onChange} onBusy={onBusy} />);
});

test.each([
  [4032, 3024, '1600x1200'],
  [3024, 4032, '1200x1600'],
  [1600, 1600, '1600x1600'],
  [640, 480, '640x480'],
])('a %i by %i photo becomes a JPEG of %s', async (width, height, size) => {
  Object.assign(phone.photo, { width, height });
  await press('Take photo');
  await waitFor(() => expect(onChange).toHaveBeenCalledWith(expect.stringMatching(/\.jpg$/)));
  const [saved] = phone.savedPhotos;
  expect(`${saved.width}x${saved.height} ${saved.format}`).toBe(`${size} jpeg`);
  expect(onBusy.mock.calls).toEqual([[true], [false]]);
});

test('a denied camera leads to the system settings, and the library still works', async () => {
  phone.cameraAllowed = false;
  await press('Take photo');
  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  expect(Picker.launchCameraAsync).not.toHaveBeenCalled();
  await press('Open settings');
  expect(phone.opened).toEqual(['settings']);

  await press('Choose');
  await waitFor(() => expect(onChange).toHaveBeenCalled());
  expect(Picker.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Camera access is off')).toBeNull();
});

test('closing the picker changes nothing', async () => {
  phone.backsOut = true;
  await press('Choose');
  expect(onChange).not.toHaveBeenCalled();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a device with no camera, and a file that is no photo, each say what to do', async () => {
  Picker.launchCameraAsync.mockRejectedValueOnce(
    nativeError('ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', 'No camera'),
  );
  await press('Take photo');
  expect(await screen.findByText(/Choose a saved one/)).toBeOnTheScreen();

  phone.photo.bytes = undefined;
  await press('Choose');
  expect(await screen.findByText(/could not be read as a photo/)).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
  expect(onBusy).toHaveBeenLastCalledWith(false);
});
