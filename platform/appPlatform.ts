import type { BarcodeScanner } from './barcodeScanner';
import type { Biometrics } from './biometrics';
import type { Connectivity } from './connectivity';
import type { CrashReporter } from './crashReporter';
import type { DateTimePicker } from './dateTimePicker';
import type { DocumentPicker } from './documentPicker';
import type { Entitlements } from './entitlements';
import type { FileSharer } from './fileSharer';
import type { ImagePicker } from './imagePicker';
import type { Keychain } from './keychain';
import type { LocalFiles } from './localFiles';
import type { Locator } from './location';
import type { Push } from './push';
import type { OpenStorage } from './storage';

/** The operator's pages. */
export interface LegalUrls {
  terms: string;
  privacy: string;
}

/** Everything that the app needs from the device. The entry point supplies it. */
export interface AppPlatform {
  apiUrl: string;
  legalUrls: LegalUrls;
  deviceName: string;
  generateId(): string;
  /** The device's language codes, such as `es`, most preferred first. */
  getPreferredLanguages(): string[];
  openStorage: OpenStorage;
  keychain: Keychain;
  connectivity: Connectivity;
  localFiles: LocalFiles;
  imagePicker: ImagePicker;
  dateTimePicker: DateTimePicker;
  fileSharer: FileSharer;
  documentPicker: DocumentPicker;
  locator: Locator;
  barcodeScanner: BarcodeScanner;
  biometrics: Biometrics;
  push: Push;
  entitlements: Entitlements;
  crashReporter: CrashReporter;
}
