import { Camera, CameraView } from 'expo-camera';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

const DECODER = { overrides: { locateFile: () => decoderUrl } };

export const createCamera = () => ({
  View: CameraView,
  async prepare() {
    // Left alone, expo-camera would fetch its decoder from a CDN.
    const { prepareZXingModule } = await import('barcode-detector');
    prepareZXingModule(DECODER);
    return (await Camera.requestCameraPermissionsAsync()).granted;
  },
  // A page can't open the browser's settings.
  openSettings: null,
});
