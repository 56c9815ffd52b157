import type { Connectivity } from './connectivity';
import type { CrashReporter } from './crashReporter';
import type { ImagePicker } from './imagePicker';
import type { Keychain } from './keychain';
import type { LocalFiles } from './localFiles';
import type { Locator } from './location';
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
  locator: Locator;
  crashReporter: CrashReporter;
}
