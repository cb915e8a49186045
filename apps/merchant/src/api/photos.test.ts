import { routes } from '@roq/domain';
import { server } from '@test/fakeServer';
import { accountStorage } from '@/device/storage';
import { setUnsentPhoto, uploadPhoto } from './photos';

jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ exists: uri === 'file:///kept.jpg' })),
}));

test('a photo that did not upload is remembered on disk', () => {
  setUnsentPhoto('dish', 'file:///kept.jpg');
  expect(accountStorage.getString('unsentPhotos')).toContain('file:///kept.jpg');
});

test('one that the system has cleared away says so', async () => {
  server.on(routes.media.upload, () => ({ url: '/media/1.jpg' }));
  await expect(uploadPhoto('file:///kept.jpg')).resolves.toBe('/media/1.jpg');
  await expect(uploadPhoto('file:///cleared.jpg')).rejects.toThrow('Add it again.');
});
