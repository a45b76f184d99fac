import { Camera, CameraView } from 'expo-camera';
import { useEffect, useRef } from 'react';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

const DECODER = { overrides: { locateFile: () => decoderUrl } };
const BETWEEN_FRAMES_MS = 150;

// From expo-camera's name for a kind of code to the detector's.
const formatOf = (type) =>
  ({ qr: 'qr_code', datamatrix: 'data_matrix', itf14: 'itf' })[type] ??
  type.replace(/^(ean|code)(?=\d)/, '$1_');

// The video covers its box, so only the middle of each frame shows.
function visiblePart(video) {
  const { videoWidth, videoHeight, clientWidth, clientHeight } = video;
  const scale = Math.max(clientWidth / videoWidth, clientHeight / videoHeight);
  const [width, height] = [clientWidth / scale, clientHeight / scale];
  return createImageBitmap(video, (videoWidth - width) / 2, (videoHeight - height) / 2, width, height);
}

// expo-camera would decode the whole frame, and so bill a packet that the owner can't see.
function VisibleCodesView({ barcodeScannerSettings: { barcodeTypes }, onBarcodeScanned, ...props }) {
  const box = useRef(null);
  useEffect(() => {
    let isOn = true;
    async function keepDecoding() {
      const { BarcodeDetector } = await import('barcode-detector');
      const detector = new BarcodeDetector({ formats: barcodeTypes.map(formatOf) });
      const decode = (picture) => detector.detect(picture).finally(() => picture.close());
      while (isOn) {
        const video = box.current?.querySelector('video');
        // The camera can stop between two frames.
        const codes = video?.videoWidth
          ? await visiblePart(video)
              .then(decode)
              .catch(() => [])
          : [];
        for (const { rawValue } of codes) if (isOn) onBarcodeScanned({ data: rawValue });
        await new Promise((resolve) => setTimeout(resolve, BETWEEN_FRAMES_MS));
      }
    }
    keepDecoding();
    return () => void (isOn = false);
  }, [barcodeTypes, onBarcodeScanned]);
  return (
    <div ref={box} style={{ display: 'contents' }}>
      <CameraView {...props} />
    </div>
  );
}

export const createCamera = () => ({
  View: VisibleCodesView,
  async prepare() {
    // Left alone, the detector would fetch its decoder from a CDN.
    const { prepareZXingModule } = await import('barcode-detector');
    prepareZXingModule(DECODER);
    return (await Camera.requestCameraPermissionsAsync()).granted;
  },
  // A page can't open the browser's settings.
  openSettings: null,
});
