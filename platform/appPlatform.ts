import type { BarcodeScanner } from './barcodeScanner';
import type { Biometrics } from './biometrics';
import type { Connectivity } from './connectivity';
import type { CrashReporter } from './crashReporter';
import type { DateTimePicker } from './dateTimePicker';
import type { Entitlements } from './entitlements';
import type { ImagePicker } from './imagePicker';
import type { Keychain } from './keychain';
import type { LocalFiles } from './localFiles';
import type { Locator } from './location';
import type { Push } from './push';
import type { OpenStorage } from './storage';

/** Everything that the app needs from the device. The entry point supplies it. */
export interface AppPlatform {
  apiUrl: string;
  deviceName: string;
  generateId(): string;
  openStorage: OpenStorage;
  keychain: Keychain;
  connectivity: Connectivity;
  localFiles: LocalFiles;
  imagePicker: ImagePicker;
  dateTimePicker: DateTimePicker;
  locator: Locator;
  barcodeScanner: BarcodeScanner;
  biometrics: Biometrics;
  push: Push;
  entitlements: Entitlements;
  crashReporter: CrashReporter;
}
