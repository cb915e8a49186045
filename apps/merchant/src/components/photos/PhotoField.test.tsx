import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { PhotoField } from './PhotoField';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));

/** Every picker answers with a HEIC file of this size. A saved file is named after its size. */
function deviceHasPhoto(width, height) {
  const picked = { canceled: false, assets: [{ uri: 'file:///IMG_1.heic', width: 0, height: 0 }] };
  Picker.launchCameraAsync.mockResolvedValue(picked);
  Picker.launchImageLibraryAsync.mockResolvedValue(picked);
  let scale = 1;
  ImageManipulator.manipulate.mockReturnValue({
    resize: (to) => (scale = to.width ? to.width / width : to.height / height),
    release: jest.fn(),
    renderAsync: async () => {
      const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
      const saveAsync = async ({ format }) => ({
        uri: `file:///${size.width}x${size.height}.${format}`,
      });
      return { ...size, saveAsync, release: jest.fn() };
    },
  });
}

const onChange = jest.fn();
const onBusy = jest.fn();
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

beforeEach(async () => {
  jest.clearAllMocks();
  Picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  deviceHasPhoto(4032, 3024);
  await render(<PhotoField value={null} onChange={onChange} onBusy={onBusy} />);
});

test.each([
  [4032, 3024, '1600x1200'],
  [3024, 4032, '1200x1600'],
  [1600, 1600, '1600x1600'],
  [640, 480, '640x480'],
])('a %i by %i photo becomes a JPEG of %s', async (width, height, size) => {
  deviceHasPhoto(width, height);
  await press('Take photo');
  await waitFor(() => expect(onChange).toHaveBeenCalledWith(`file:///${size}.jpeg`));
  expect(onBusy.mock.calls).toEqual([[true], [false]]);
});

test('a denied camera leads to the system settings, and the library still works', async () => {
  Picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await press('Take photo');
  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  expect(Picker.launchCameraAsync).not.toHaveBeenCalled();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();

  await press('Choose');
  await waitFor(() => expect(onChange).toHaveBeenCalled());
  expect(Picker.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Camera access is off')).toBeNull();
});

test('closing the picker changes nothing', async () => {
  Picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  await press('Choose');
  expect(onChange).not.toHaveBeenCalled();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a device with no camera, and a file that is no photo, each say what to do', async () => {
  Picker.launchCameraAsync.mockRejectedValue(new Error('Camera not available'));
  await press('Take photo');
  expect(await screen.findByText(/Choose a saved one/)).toBeOnTheScreen();

  const renderAsync = () => Promise.reject(new Error('Could not decode'));
  ImageManipulator.manipulate.mockReturnValue({ renderAsync, release: jest.fn() });
  await press('Choose');
  expect(await screen.findByText(/could not be read as a photo/)).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
  expect(onBusy).toHaveBeenLastCalledWith(false);
});
