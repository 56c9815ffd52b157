import { Camera } from 'expo-camera';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { nativeImagePicker } from '../../platform/imagePicker';

jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const uri = 'file:///cache/photo.jpg';

test.each([
  [{ assets: [{ uri, type: 'image/jpeg' }] }, { outcome: 'picked', uri }],
  [{ didCancel: true }, { outcome: 'cancelled' }],
  [{ errorCode: 'permission' }, { outcome: 'denied' }],
  [{ errorCode: 'camera_unavailable' }, { outcome: 'unavailable' }],
  [{ errorCode: 'others', errorMessage: 'Activity error' }, { outcome: 'unavailable' }],
])('the camera response %j gives %j', async (response, expected) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
  launchCamera.mockResolvedValue(response);

  expect(await nativeImagePicker.pickImage('camera')).toEqual(expected);
});

describe('with the camera permission denied', () => {
  beforeEach(() => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false });
    launchCamera.mockResolvedValue({ errorCode: 'others' });
    launchImageLibrary.mockResolvedValue({ assets: [{ uri }] });
  });

  test('the camera is reported as denied', async () => {
    expect(await nativeImagePicker.pickImage('camera')).toEqual({ outcome: 'denied' });
  });

  test('the library still gives a photo', async () => {
    expect(await nativeImagePicker.pickImage('library')).toEqual({ outcome: 'picked', uri });
  });
});
