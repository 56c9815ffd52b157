import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

export type LocationReading =
  { outcome: 'located'; lat: number; lng: number } | { outcome: 'denied' | 'unavailable' };

export interface Locator {
  /** Asks for permission if necessary. Never rejects. */
  readLocation(): Promise<LocationReading>;
}

export const nativeLocator: Locator = {
  async readLocation() {
    try {
      if (!(await requestForegroundPermissionsAsync()).granted) {
        return { outcome: 'denied' };
      }
      const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
      return { outcome: 'located', lat: coords.latitude, lng: coords.longitude };
    } catch {
      return { outcome: 'unavailable' };
    }
  },
};
