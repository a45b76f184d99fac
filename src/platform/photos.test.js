import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { pickPhoto } from './photos';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

test('a photo is bounded to 1280 px, with a thumbnail', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///shelf.jpg' }] });
  ImageManipulator.manipulate.mockImplementation((uri, { maxWidth, maxHeight }) => ({
    release() {},
    renderAsync: async () => ({
      release() {},
      saveAsync: async ({ format }) => ({ base64: `${uri} ${maxWidth}x${maxHeight} ${format}` }),
    }),
  }));
  expect(await pickPhoto('camera')).toEqual({
    base64: 'file:///shelf.jpg 1280x1280 jpeg',
    thumbnailBase64: 'file:///shelf.jpg 160x160 jpeg',
  });
});

test('a refused camera says so, and the gallery still opens', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  await expect(pickPhoto('camera')).rejects.toMatchObject({ key: 'products.cameraDenied' });
  expect(await pickPhoto('gallery')).toBeNull();
});
