import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { InputError } from '../core/InputError.js';

const PHOTO_PIXELS = 1280;
const THUMBNAIL_PIXELS = 160;
const JPEG_QUALITY = 0.7;
const OPTIONS = { mediaTypes: ['images'] };

// The picture shrinks as it is decoded, so a camera's full size is never in memory.
async function toBase64(uri, pixels, format = SaveFormat.JPEG) {
  const context = ImageManipulator.manipulate(uri, { maxWidth: pixels, maxHeight: pixels });
  const image = await context.renderAsync();
  const { base64 } = await image.saveAsync({ format, compress: JPEG_QUALITY, base64: true });
  image.release();
  context.release();
  return base64;
}

async function takePhoto() {
  if (!(await requestCameraPermissionsAsync()).granted) throw new InputError('products.cameraDenied');
  return launchCameraAsync(OPTIONS);
}

// Both libraries have a web side. `source` is camera or gallery; the result is null if the owner backs out.
export async function pickPhoto(source) {
  const { assets } = await (source === 'camera' ? takePhoto() : launchImageLibraryAsync(OPTIONS));
  if (!assets) return null;
  const [{ uri }] = assets;
  return {
    base64: await toBase64(uri, PHOTO_PIXELS),
    thumbnailBase64: await toBase64(uri, THUMBNAIL_PIXELS),
  };
}

// A picture from the gallery with its see-through parts kept, which a JPEG would turn black.
export async function pickPng(pixels) {
  const { assets } = await launchImageLibraryAsync(OPTIONS);
  return assets && toBase64(assets[0].uri, pixels, SaveFormat.PNG);
}
