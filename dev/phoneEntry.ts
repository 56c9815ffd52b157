import { createNativePlatform } from '../platform/nativePlatform';
import { registerApp } from '../registerApp';
import { devApiUrl } from './devApiUrl';

registerApp(createNativePlatform({ apiUrl: devApiUrl }));
