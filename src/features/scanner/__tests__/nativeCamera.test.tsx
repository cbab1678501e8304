import { Camera as ExpoCamera } from 'expo-camera';
import { act, screen } from 'expo-router/testing-library';

import { addSignedInUser } from '@/dev/fixtures/signedInUser';
import { createScreenServices, renderApp } from '@/dev/testing/renderApp';
import { advanceTime, pressButton } from '@/dev/testing/screenActions';
import { nativeCamera } from '@/src/services/platform/nativeCamera';

const CAPTURE_DURATION_MS = 150;
/** In the shape that each platform's expo-camera module returns. */
const DARK_EXIFS = {
  iOS: { FNumber: 1.6, ExposureTime: 1 / 15, ISOSpeedRatings: [2500], BrightnessValue: -4.1 },
  Android: { FNumber: 1.8, ExposureTime: 0.1, ISOSpeedRatings: 3200 },
  'Android with PhotographicSensitivity': {
    FNumber: 1.8,
    ExposureTime: 0.1,
    PhotographicSensitivity: 3200,
  },
  'Android with only BrightnessValue': { BrightnessValue: -3.2 },
};
const BRIGHT_EXIFS = {
  iOS: { FNumber: 1.6, ExposureTime: 1 / 100, ISOSpeedRatings: [125], BrightnessValue: 3.4 },
  Android: { FNumber: 1.8, ExposureTime: 0.01, ISOSpeedRatings: 200 },
  'a camera that writes zeros': { FNumber: 0, ExposureTime: 0, ISOSpeedRatings: 0 },
};

let mockCameraProps;
const mockTakePicture = jest.fn();
const mockCacheUris = new Set();

jest.mock('expo-camera', () => ({
  PermissionStatus: { GRANTED: 'granted', UNDETERMINED: 'undetermined', DENIED: 'denied' },
  Camera: { getCameraPermissionsAsync: jest.fn() },
  CameraView: (props) => {
    mockCameraProps = props;
    props.ref.current = { takePictureAsync: mockTakePicture };
    return null;
  },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ delete: () => mockCacheUris.delete(uri) })),
}));

beforeEach(() => {
  mockTakePicture.mockReset();
  mockCacheUris.clear();
  ExpoCamera.getCameraPermissionsAsync.mockResolvedValue({ status: 'granted' });
});

function setExif(exif) {
  mockTakePicture.mockImplementation(async () => {
    const uri = `file:///cache/Camera/${mockTakePicture.mock.calls.length}.jpg`;
    await new Promise((resolve) => setTimeout(resolve, CAPTURE_DURATION_MS));
    mockCacheUris.add(uri);
    return { uri, exif };
  });
}

async function openScanner(exif) {
  const services = await createScreenServices();
  await addSignedInUser(services);
  setExif(exif);
  await renderApp({ ...services, camera: nativeCamera }, '/register');
  await pressButton('Scan shipment label');
  await screen.findByRole('button', { name: 'Turn torch on' });
  await act(async () => mockCameraProps.onCameraReady());
}

test.each(Object.entries(DARK_EXIFS))(
  'acceptance check 4: in a dark room the torch switches on after about 1 s, on %s',
  async (_, exif) => {
    await openScanner(exif);

    await advanceTime(950);
    expect(mockCameraProps.enableTorch).toBe(false);
    await advanceTime(200);
    expect(mockCameraProps.enableTorch).toBe(true);
  },
);

test.each(Object.entries(BRIGHT_EXIFS))(
  'the torch stays off in a lit room on %s',
  async (_, exif) => {
    await openScanner(exif);

    await advanceTime(5000);

    expect(mockCameraProps.enableTorch).toBe(false);
  },
);

test('the torch stays on although it lights the scene', async () => {
  await openScanner(DARK_EXIFS.iOS);
  await advanceTime(1500);

  setExif(BRIGHT_EXIFS.iOS);
  await advanceTime(5000);

  expect(mockCameraProps.enableTorch).toBe(true);
  expect(screen.getByText('Low light – torch on')).toBeOnTheScreen();
});

test('a torch that was turned off by hand stays off in the dark', async () => {
  await openScanner(DARK_EXIFS.Android);
  await advanceTime(1500);

  await pressButton('Turn torch off');
  await advanceTime(5000);

  expect(mockCameraProps.enableTorch).toBe(false);
});

test('samples are silent', async () => {
  await openScanner(BRIGHT_EXIFS.Android);

  await advanceTime(500);

  expect(mockTakePicture).toHaveBeenCalledWith(expect.objectContaining({ shutterSound: false }));
  expect(mockCameraProps.animateShutter).toBe(false);
});

test('no sample file remains, also if the scanner closes during a capture', async () => {
  await openScanner(BRIGHT_EXIFS.Android);
  await advanceTime(1000);

  await pressButton('Type it instead');
  await advanceTime(5000);

  expect(mockTakePicture).toHaveBeenCalledTimes(2);
  expect(mockCacheUris.size).toBe(0);
});

test('a barcode without text on Android is not taken as a shipment ID', async () => {
  await openScanner(BRIGHT_EXIFS.Android);

  await act(async () => {
    mockCameraProps.onBarcodeScanned({ type: 'qr', data: 'null' });
    mockCameraProps.onBarcodeScanned({ type: 'code128', data: 'SHP-001' });
  });

  expect(screen.getByText('SHP-001')).toBeOnTheScreen();
});

test.each([
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: true }, 'denied'],
  [{ status: 'denied', canAskAgain: false }, 'blocked'],
])('the permission response %j is %s', async (response, expectedPermission) => {
  ExpoCamera.getCameraPermissionsAsync.mockResolvedValue(response);

  expect(await nativeCamera.getPermission()).toBe(expectedPermission);
});
