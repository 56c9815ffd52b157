// Checks that React Native or Expo autolinks each local module and each dependency with native code.
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';

function runJsonCommand(...args) {
  return JSON.parse(execFileSync('npx', args, { encoding: 'utf8', maxBuffer: 50_000_000 }));
}

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
const nativePackages = [
  ...Object.keys(dependencies).filter(name => existsSync(`node_modules/${name}/android`)),
  ...readdirSync('modules'),
];
const reactNativeConfig = runJsonCommand('react-native', 'config');

for (const [platform, expoPlatform] of [
  ['android', 'android'],
  ['ios', 'apple'],
]) {
  const { modules } = runJsonCommand(
    'expo-modules-autolinking',
    'resolve',
    '--json',
    '--platform',
    expoPlatform,
  );
  const unlinkedPackages = nativePackages.filter(
    name =>
      !reactNativeConfig.dependencies[name]?.platforms[platform] &&
      !modules.some(module => module.packageName === name),
  );
  if (unlinkedPackages.length > 0) {
    throw new Error(`Not autolinked on ${platform}: ${unlinkedPackages.join(', ')}`);
  }
  console.log(`${platform}: all ${nativePackages.length} native packages are autolinked`);
}
