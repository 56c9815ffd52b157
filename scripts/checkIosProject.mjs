// Checks the Xcode project's files, and the names that connect them, without Xcode.
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import configPlugins from 'expo/config-plugins.js';
import plist from 'plist';

const readText = filePath => readFileSync(filePath, 'utf8');
const unquote = value => value.replace(/^"|"$/g, '');

const appConfig = JSON.parse(readText('app.json')).expo;
const infoPlist = plist.parse(readText('ios/Wellhead/Info.plist'));
const project = configPlugins.IOSConfig.XcodeUtils.getPbxproj('.');

/** The parser lists each object's comment beside it, as a string. */
function listObjects(type) {
  const objects = Object.values(project.hash.project.objects[type]);
  return objects.filter(object => typeof object !== 'string');
}

function listResourceNames() {
  const [{ files }] = listObjects('PBXResourcesBuildPhase');
  return files.map(({ value }) => project.pbxBuildFileSection()[value].fileRef_comment);
}

function checkObjectIds() {
  const definedIds = Object.values(project.hash.project.objects).flatMap(Object.keys);
  for (const id of readText(project.filepath).match(/\b[0-9A-F]{24}\b/g)) {
    assert(definedIds.includes(id), `project.pbxproj uses the undefined object ${id}`);
  }
}

function checkFileReferences() {
  const committedPaths = listObjects('PBXFileReference')
    .map(reference => unquote(reference.path))
    .filter(filePath => /^(Wellhead|\.\.)\//.test(filePath));
  for (const filePath of committedPaths) {
    assert(existsSync(path.join('ios', filePath)), `project.pbxproj names the missing ${filePath}`);
  }
}

function checkFonts() {
  const appFonts = readdirSync('assets/fonts').filter(name => name.endsWith('.ttf'));
  // The icon font is copied by its own pod.
  const iconFonts = readdirSync('node_modules/@react-native-vector-icons/ionicons/fonts');
  assert.deepEqual([...infoPlist.UIAppFonts].sort(), [...appFonts, ...iconFonts].sort());
  for (const name of appFonts) {
    assert(listResourceNames().includes(name), `The Wellhead target does not copy ${name}`);
  }
}

function checkAssets() {
  const catalog = 'ios/Wellhead/Images.xcassets';
  const setNames = readdirSync(catalog).filter(name => name.endsWith('set'));
  for (const setName of setNames) {
    const { images = [] } = JSON.parse(readText(path.join(catalog, setName, 'Contents.json')));
    for (const { filename } of images) {
      assert(existsSync(path.join(catalog, setName, filename)), `${setName} lacks ${filename}`);
    }
  }
  const storyboard = readText(`ios/Wellhead/${infoPlist.UILaunchStoryboardName}.storyboard`);
  for (const [, name] of storyboard.matchAll(/<(?:image|namedColor) name="(\w+)"/g)) {
    const hasSet = setNames.some(setName => setName.startsWith(`${name}.`));
    assert(hasSet, `The launch screen names the missing asset ${name}`);
  }
}

function checkPermissionText() {
  assert(listResourceNames().includes('InfoPlist.strings'), 'InfoPlist.strings is not copied');
  const keys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'));
  for (const language of infoPlist.CFBundleLocalizations.filter(code => code !== 'en')) {
    const strings = readText(`ios/Wellhead/${language}.lproj/InfoPlist.strings`);
    for (const key of keys) {
      assert.match(strings, new RegExp(`^"${key}" = "[^"]+";$`, 'm'), `${language} lacks ${key}`);
    }
  }
}

function checkPrivacyManifest() {
  const manifest = plist.parse(readText('ios/Wellhead/PrivacyInfo.xcprivacy'));
  assert(listResourceNames().includes('PrivacyInfo.xcprivacy'), 'The manifest is not copied');
  assert(manifest.NSPrivacyCollectedDataTypes.length > 0, 'The manifest lists no collected data');
}

function checkAppConfig() {
  const versions = listObjects('XCBuildConfiguration').flatMap(
    ({ buildSettings }) => buildSettings.MARKETING_VERSION ?? [],
  );
  assert.deepEqual(versions.map(String), [appConfig.version, appConfig.version]);
  assert.deepEqual(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes, [appConfig.scheme]);
  assert.equal(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
}

checkObjectIds();
checkFileReferences();
checkFonts();
checkAssets();
checkPermissionText();
checkPrivacyManifest();
checkAppConfig();
console.log('ios: the project and its property lists parse, and every resource exists');
