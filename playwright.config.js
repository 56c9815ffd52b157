const { defineConfig } = require('@playwright/test');
const which = require('which');

const port = process.env.E2E_PORT ?? '4100';
const baseURL = `http://127.0.0.1:${port}`;
const phone = { width: 390, height: 844 };

function defineScreenshotProject(name, use) {
  return { name: `screenshots-${name}`, testDir: 'e2e/screenshots', use };
}

module.exports = defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: Number(process.env.E2E_WORKERS ?? 2),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL,
    viewport: phone,
    timezoneId: 'America/Chicago',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'simulation', testDir: 'simulation' },
    defineScreenshotProject('light', {}),
    defineScreenshotProject('dark', { colorScheme: 'dark' }),
    defineScreenshotProject('small', { viewport: { width: 320, height: 568 } }),
    defineScreenshotProject('tablet', { viewport: { width: 1180, height: 820 } }),
    // Chromium applies text-size-adjust only as a mobile browser.
    defineScreenshotProject('large-text', { isMobile: true }),
  ],
  webServer: {
    command: 'npx tsx test/e2e/main.ts',
    cwd: 'server',
    env: { PORT: port, PUBLIC_URL: baseURL },
    url: `${baseURL}/dev/inbox`,
    timeout: 120_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  },
});
