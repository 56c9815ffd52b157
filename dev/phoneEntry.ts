import { createNativePlatform } from '../platform/nativePlatform';
import { registerApp } from '../registerApp';
import { devApiUrl } from './devApiUrl';
import { createFakeEntitlements } from './fakes/entitlements';
import { createFakePush } from './fakes/push';

registerApp({
  ...createNativePlatform({ apiUrl: devApiUrl }),
  entitlements: createFakeEntitlements(devApiUrl),
  push: createFakePush(),
});
