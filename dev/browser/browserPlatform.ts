import type { AppPlatform } from '../../platform/appPlatform';
import type { Connectivity } from '../../platform/connectivity';
import type { Keychain } from '../../platform/keychain';
import type { Locator } from '../../platform/location';
import type { OpenStorage } from '../../platform/storage';
import { devApiUrl } from '../devApiUrl';
import { createFakeBarcodeScanner } from '../fakes/barcodeScanner';
import { createFakeBiometrics } from '../fakes/biometrics';
import { createFakeEntitlements } from '../fakes/entitlements';
import { fakeLegalUrls } from '../fakes/legalUrls';
import { createFakePush } from '../fakes/push';
import { browserDateTimePicker } from './dateTimePicker';
import { browserDocumentPicker } from './documentPicker';
import { browserFileSharer } from './fileSharer';
import { browserImagePicker, openBrowserLocalFiles } from './images';
import { openIndexedDbMap } from './indexedDbMap';

const openStorage: OpenStorage = async name => {
  const map = await openIndexedDbMap<string>(name);
  return { ...map, getString: map.get };
};

const keychain: Keychain = {
  getSecret: async name => localStorage.getItem(name),
  setSecret: async (name, secret) => localStorage.setItem(name, secret),
  deleteSecret: async name => localStorage.removeItem(name),
};

const connectivity: Connectivity = {
  subscribe(listener) {
    const subscription = new AbortController();
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: subscription.signal });
    window.addEventListener('offline', reportState, { signal: subscription.signal });
    reportState();
    return () => subscription.abort();
  },
};

const locator: Locator = {
  readLocation: () =>
    new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ outcome: 'located', lat: coords.latitude, lng: coords.longitude }),
        error =>
          resolve({ outcome: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      ),
    ),
};

export async function createBrowserPlatform(): Promise<AppPlatform> {
  return {
    apiUrl: devApiUrl,
    legalUrls: fakeLegalUrls,
    deviceName: 'Browser preview',
    generateId: () => crypto.randomUUID(),
    getPreferredLanguages: () => navigator.languages.map(tag => new Intl.Locale(tag).language),
    openStorage,
    keychain,
    connectivity,
    localFiles: await openBrowserLocalFiles(),
    imagePicker: browserImagePicker,
    dateTimePicker: browserDateTimePicker,
    fileSharer: browserFileSharer,
    documentPicker: browserDocumentPicker,
    locator,
    barcodeScanner: createFakeBarcodeScanner(),
    biometrics: createFakeBiometrics(),
    push: createFakePush(),
    entitlements: createFakeEntitlements(devApiUrl),
    crashReporter: { reportError: error => console.error(error) },
  };
}
