import appConfig from '../app.json';

/** Keep it equal to `versionName` on Android and `MARKETING_VERSION` on iOS. */
export const appVersion = appConfig.expo.version;
