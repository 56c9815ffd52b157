import { createNativePlatform } from '../platform/nativePlatform';
import { registerApp } from '../registerApp';
import { devApiUrl } from './devApiUrl';
import { createFakeEntitlements } from './fakes/entitlements';
import { fakeLegalUrls } from './fakes/legalUrls';
import { createFakePush } from './fakes/push';

registerApp({
  ...createNativePlatform({ apiUrl: devApiUrl, legalUrls: fakeLegalUrls }),
  entitlements: createFakeEntitlements(devApiUrl),
  push: createFakePush(),
});
