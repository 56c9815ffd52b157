import { registerApp } from '../registerApp';
import { createBrowserPlatform } from './browser/browserPlatform';
import { preparePage } from './browser/page';

preparePage().then(createBrowserPlatform).then(registerApp);
