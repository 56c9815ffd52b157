import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import type { AppPlatform, LegalUrls } from './appPlatform';
import { nativeBarcodeScanner } from './barcodeScanner';
import { nativeBiometrics } from './biometrics';
import { createNetInfoConnectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { createNativeDateTimePicker } from './dateTimePicker';
import { nativeDocumentPicker } from './documentPicker';
import { nativeEntitlements } from './entitlements';
import { nativeFileSharer } from './fileSharer';
import { nativeImagePicker } from './imagePicker';
import { nativeKeychain } from './keychain';
import { nativeLocalFiles } from './localFiles';
import { nativeLocator } from './location';
import { createFeedPush } from './push';
import { openEncryptedStorage } from './storage';

function getDeviceName(): string {
  if (Platform.OS === 'android') {
    return `${Platform.constants.Manufacturer} ${Platform.constants.Model}`;
  }
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export function createNativePlatform(settings: {
  apiUrl: string;
  legalUrls: LegalUrls;
  sentryDsn?: string;
}): AppPlatform {
  return {
    apiUrl: settings.apiUrl,
    legalUrls: settings.legalUrls,
    deviceName: getDeviceName(),
    generateId: randomUUID,
    getPreferredLanguages: () => getLocales().flatMap(locale => locale.languageCode ?? []),
    openStorage: openEncryptedStorage,
    keychain: nativeKeychain,
    connectivity: createNetInfoConnectivity(),
    localFiles: nativeLocalFiles,
    imagePicker: nativeImagePicker,
    dateTimePicker: createNativeDateTimePicker(),
    fileSharer: nativeFileSharer,
    documentPicker: nativeDocumentPicker,
    locator: nativeLocator,
    barcodeScanner: nativeBarcodeScanner,
    biometrics: nativeBiometrics,
    push: createFeedPush(),
    entitlements: nativeEntitlements,
    crashReporter: createCrashReporter(settings.sentryDsn),
  };
}
