// Checks the Android project's resources and permissions without Gradle.
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import configPlugins from 'expo/config-plugins.js';

const { parseXMLAsync } = configPlugins.XML;
const readText = filePath => readFileSync(filePath, 'utf8');

const manifestPath = 'android/app/src/main/AndroidManifest.xml';
const resourceDirectory = 'android/app/src/main/res';
const resourcePaths = readdirSync(resourceDirectory, { recursive: true })
  .filter(name => path.extname(name))
  .map(name => path.join(resourceDirectory, name));
const xmlPaths = [manifestPath, ...resourcePaths.filter(name => name.endsWith('.xml'))];

/** Granted at install, with no prompt and no entry in the store listing. */
const acceptedLibraryPermissions = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.USE_FINGERPRINT',
];

/** Returns references such as `@color/wellhead_primary`. */
function listDefinedResources(filePath) {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type !== 'values') {
    return [`@${type}/${path.parse(filePath).name}`];
  }
  const definitions = readText(filePath).matchAll(/<(color|string|style) name="(\w+)"/g);
  return [...definitions].map(([, valueType, name]) => `@${valueType}/${name}`);
}

async function checkResources() {
  const definedResources = resourcePaths.flatMap(listDefinedResources);
  for (const filePath of xmlPaths) {
    await parseXMLAsync(readText(filePath));
    // AppCompat defines the resources whose names start with abc_.
    for (const reference of readText(filePath).match(/@[a-z]+\/(?!abc_)\w+/g) ?? []) {
      assert(definedResources.includes(reference), `${filePath} names the missing ${reference}`);
    }
  }
}

async function readPermissions(filePath) {
  const { manifest } = await parseXMLAsync(readText(filePath));
  return (manifest['uses-permission'] ?? []).map(element => element.$['android:name']);
}

/** A permission that a package merges in must be declared or removed in the app's manifest. */
async function checkPermissions() {
  const knownPermissions = [
    ...(await readPermissions(manifestPath)),
    ...acceptedLibraryPermissions,
  ];
  const packageManifestPaths = Object.keys(JSON.parse(readText('package.json')).dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(filePath => existsSync(filePath));
  for (const filePath of packageManifestPaths) {
    for (const permission of await readPermissions(filePath)) {
      assert(knownPermissions.includes(permission), `${filePath} merges in ${permission}`);
    }
  }
}

function checkAppConfig() {
  const { version, scheme } = JSON.parse(readText('app.json')).expo;
  const buildScript = readText('android/app/build.gradle');
  assert(buildScript.includes(`versionName "${version}"`), `versionName is not ${version}`);
  assert(readText(manifestPath).includes(`scheme="${scheme}"`), `No intent filter has ${scheme}`);
}

await checkResources();
await checkPermissions();
checkAppConfig();
console.log('android: every resource parses and exists, and no package adds a permission');
