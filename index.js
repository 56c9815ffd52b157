import { createNativePlatform } from './platform/nativePlatform';
import { registerApp } from './registerApp';

function requireHttpsUrl(name, value) {
  if (!value?.startsWith('https://')) {
    throw new Error(`${name} must be an https:// address at build time, not "${value}"`);
  }
  return value;
}

// The bundler inlines each `process.env` setting that is written out in full.
registerApp(
  createNativePlatform({
    apiUrl: requireHttpsUrl('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL),
    legalUrls: {
      terms: requireHttpsUrl('EXPO_PUBLIC_TERMS_URL', process.env.EXPO_PUBLIC_TERMS_URL),
      privacy: requireHttpsUrl('EXPO_PUBLIC_PRIVACY_URL', process.env.EXPO_PUBLIC_PRIVACY_URL),
    },
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  }),
);
