import { createNativePlatform } from './platform/nativePlatform';
import { registerApp } from './registerApp';

// The bundler inlines these build settings.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const sentryDsn = process.env.EXPO_PUBLIC_SENTRY_DSN;

if (!apiUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address at build time, not "${apiUrl}"`);
}

registerApp(createNativePlatform({ apiUrl, sentryDsn }));
