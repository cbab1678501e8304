import {
  type BarcodeSettings,
  CameraView,
  Camera as ExpoCamera,
  type PermissionResponse,
  PermissionStatus,
} from 'expo-camera';
import { File } from 'expo-file-system';
import { type ReactElement, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraPermission, CameraPreviewProps } from './camera';
import { computeEv100 } from './exifExposure';

/** EAN and UPC are left out: they name products, and iOS drops their leading zero. */
const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: [
    'qr',
    'datamatrix',
    'pdf417',
    'aztec',
    'code128',
    'code39',
    'code93',
    'codabar',
    'itf14',
  ],
};

/** iOS re-encodes every photo, which takes seconds at full resolution. */
const PICTURE_SIZE = '1280x720';

function toCameraPermission({ status, canAskAgain }: PermissionResponse): CameraPermission {
  if (status === PermissionStatus.GRANTED) {
    return 'granted';
  }
  if (status === PermissionStatus.UNDETERMINED) {
    return 'undetermined';
  }
  return canAskAgain ? 'denied' : 'blocked';
}

/** expo-camera exposes no frames, so the EXIF of a silent photo is the only brightness source. */
async function measureEv100(camera: CameraView | null): Promise<number | null> {
  if (camera === null) {
    return null;
  }
  const photo = await camera.takePictureAsync({
    exif: true,
    skipProcessing: true,
    shutterSound: false,
    quality: 0.1,
  });
  new File(photo.uri).delete();
  return computeEv100((photo.exif ?? {}) as Record<string, unknown>);
}

function NativeCameraPreview({
  isTorchOn,
  onScan,
  onReady,
  onUnavailable,
}: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      animateShutter={false}
      pictureSize={PICTURE_SIZE}
      barcodeScannerSettings={BARCODE_SETTINGS}
      enableTorch={isTorchOn}
      onBarcodeScanned={({ data }) => {
        // Android reports a barcode that has no text as the string "null".
        if (data !== 'null') {
          onScan(data);
        }
      }}
      onCameraReady={() => onReady({ measureEv100: () => measureEv100(cameraRef.current) })}
      onMountError={onUnavailable}
    />
  );
}

export const nativeCamera: Camera = {
  getPermission: async () => toCameraPermission(await ExpoCamera.getCameraPermissionsAsync()),
  requestPermission: async () =>
    toCameraPermission(await ExpoCamera.requestCameraPermissionsAsync()),
  Preview: NativeCameraPreview,
};
