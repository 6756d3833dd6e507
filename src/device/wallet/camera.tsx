import { Camera as ExpoCamera, CameraView, type PermissionResponse } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraPermission, CameraPreviewProps } from '@/services/wallet/ports';

function toCameraPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}

function CameraPreview({ ref, isTorchOn, onReady, onFailure }: CameraPreviewProps): ReactElement {
  const view = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await view.current?.takePictureAsync({ quality: 0.9 });
      if (!photo) throw new Error('takePictureAsync returned no photo');
      return photo.uri;
    },
  }));
  return (
    <CameraView
      ref={view}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const camera: Camera = {
  getPermission: () => ExpoCamera.getCameraPermissionsAsync().then(toCameraPermission),
  requestPermission: () => ExpoCamera.requestCameraPermissionsAsync().then(toCameraPermission),
  Preview: CameraPreview,
};
