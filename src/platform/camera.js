import { Camera, CameraView } from 'expo-camera';
import meanBy from 'lodash/meanBy.js';
import { useRef } from 'react';
import { Linking } from 'react-native';

// The preview shows a strip of the frame, yet the whole frame is decoded. A code's corners come in the view's own
// points, so one whose middle is outside the view is a packet that the owner can't see.
function VisibleCodesView({ onBarcodeScanned, ...props }) {
  const size = useRef({ width: 0, height: 0 });
  function onScanned(code) {
    const isInside = (axis, length) => Math.abs(meanBy(code.cornerPoints, axis) - length / 2) <= length / 2;
    if (isInside('x', size.current.width) && isInside('y', size.current.height)) onBarcodeScanned(code);
  }
  return (
    <CameraView
      {...props}
      onLayout={({ nativeEvent }) => (size.current = nativeEvent.layout)}
      onBarcodeScanned={onScanned}
    />
  );
}

export const createCamera = () => ({
  View: VisibleCodesView,
  // Resolves to whether the camera may be used.
  prepare: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  openSettings: () => Linking.openSettings(),
});
