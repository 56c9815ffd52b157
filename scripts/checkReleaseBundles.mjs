// Builds the release bundles as the native projects do, and checks them without a native SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const outputDirectory = 'build/release';
const hermescDirectories = { linux: 'linux64-bin', darwin: 'osx-bin' };
const hermesc = path.join(
  'node_modules/hermes-compiler/hermesc',
  hermescDirectories[process.platform],
  'hermesc',
);
const environment = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_API_URL: 'https://api.wellhead.example',
  EXPO_PUBLIC_TERMS_URL: 'https://wellhead.example/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://wellhead.example/privacy',
};

function buildBundle(platform, bundlePath) {
  const options = {
    platform,
    dev: false,
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
  };
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, String(value)]);
  execFileSync('npx', ['expo', 'export:embed', ...flags], { env: environment, stdio: 'inherit' });
}

function assertNoStandIns(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const projectSources = sources
    .filter(source => !source.includes('node_modules'))
    .map(source => source.replace(process.cwd(), ''));
  const standIns = projectSources.filter(source => /^\/?(dev|test|server)\//.test(source));
  if (!projectSources.some(source => /^\/?App\.tsx$/.test(source))) {
    throw new Error(`The source map of ${bundlePath} does not list App.tsx`);
  }
  if (standIns.length > 0) {
    throw new Error(`${bundlePath} contains ${standIns.join(', ')}`);
  }
}

mkdirSync(outputDirectory, { recursive: true });
for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle.js`);
  buildBundle(platform, bundlePath);
  assertNoStandIns(bundlePath);
  execFileSync(hermesc, ['-emit-binary', '-w', '-out', `${bundlePath}.hbc`, bundlePath], {
    stdio: 'inherit',
  });
  console.log(`${platform}: the bundle has nothing from dev/ and compiles to Hermes bytecode`);
}
