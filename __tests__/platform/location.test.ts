import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { nativeLocator } from '../../platform/location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

beforeEach(() => {
  requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 30.19, longitude: -98.09 } });
});

test('a position is reported as its latitude and longitude', async () => {
  expect(await nativeLocator.readLocation()).toEqual({
    outcome: 'located',
    lat: 30.19,
    lng: -98.09,
  });
});

test('a denied permission is reported as denied', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false });

  expect(await nativeLocator.readLocation()).toEqual({ outcome: 'denied' });
});

test('disabled location services are reported as unavailable', async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await nativeLocator.readLocation()).toEqual({ outcome: 'unavailable' });
});
