import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { nativeBarcodeScanner } from '../../platform/barcodeScanner';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: () => null,
}));

const { requestPermission, Viewfinder } = nativeBarcodeScanner;

function renderViewfinder() {
  const events = [];
  render(<Viewfinder onScan={text => events.push(text)} onError={() => events.push('error')} />);
  return { camera: screen.UNSAFE_getByType(CameraView), events };
}

test.each([
  ['granted', true],
  ['denied', false],
])('a %s camera permission resolves to %s', async (status, granted) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ status, granted });

  expect(await requestPermission()).toBe(granted);
});

test('a scanned barcode is reported as its text', () => {
  const { camera, events } = renderViewfinder();

  fireEvent(camera, 'barcodeScanned', { type: 'code128', data: 'B200' });

  expect(events).toEqual(['B200']);
});

test('a camera that cannot start is reported as an error', () => {
  const { camera, events } = renderViewfinder();

  fireEvent(camera, 'mountError', { message: 'Camera is in use' });

  expect(events).toEqual(['error']);
});
