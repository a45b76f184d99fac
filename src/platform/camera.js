import { Camera, CameraView } from 'expo-camera';
import { Linking } from 'react-native';

export const createCamera = () => ({
  View: CameraView,
  // Resolves to whether the camera may be used.
  prepare: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  openSettings: () => Linking.openSettings(),
});
