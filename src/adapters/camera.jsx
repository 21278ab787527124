import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

/** `ref` receives `capturePhoto()`, which resolves with the URI of a cache file. */
function Viewfinder({ ref, isTorchOn, onReady, onError }) {
  const cameraRef = useRef(null);
  useImperativeHandle(ref, () => ({
    capturePhoto: async () =>
      (await cameraRef.current.takePictureAsync({ quality: 0.95, shutterSound: false })).uri,
  }));
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const camera = {
  Viewfinder,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
};
