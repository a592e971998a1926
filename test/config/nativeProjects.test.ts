import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { LANGUAGES } from '@/lib/language';

import appConfig from '../../app.json';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RESOURCES_PATH = 'android/app/src/main/res';
const INFO_PLIST_PATH = 'ios/Pipit/Info.plist';
const PREBUILD_TIMEOUT_MS = 120_000;

let projectDirectory: string;

function readProjectFile(relativePath: string): string {
  return fs.readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

/** Returns the first capture group of each match. */
function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

function getInfoPlistStrings(key: string): string[] {
  const pattern = new RegExp(`<key>${key}</key>\\s*(<(array|string)>.*?</\\2>)`, 'gs');
  const [value] = findCaptures(readProjectFile(INFO_PLIST_PATH), pattern);
  return findCaptures(value, /<string>(.*?)<\/string>/g);
}

/** Resizing the images takes most of the prebuild time. icons.test.ts checks them. */
function omitImagePaths(_key: string, value: unknown): unknown {
  return typeof value === 'string' && value.endsWith('.png') ? undefined : value;
}

beforeAll(() => {
  projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'pipit-prebuild-'));
  fs.writeFileSync(
    path.join(projectDirectory, 'app.json'),
    JSON.stringify(appConfig, omitImagePaths),
  );
  fs.copyFileSync(
    path.join(ROOT_DIRECTORY, 'package.json'),
    path.join(projectDirectory, 'package.json'),
  );
  for (const name of ['node_modules', 'plugins']) {
    fs.symlinkSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), 'junction');
  }
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

describe('the generated Android project', () => {
  test('has the application id', () => {
    expect(readProjectFile('android/app/build.gradle')).toContain(
      "applicationId 'app.pipit.coach'",
    );
  });

  test('requests only the permissions in use', () => {
    const pattern = /<uses-permission android:name="([^"]+)"(?![^>]*tools:node="remove")/g;

    expect(findCaptures(readProjectFile(MANIFEST_PATH), pattern)).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  test('requests or removes each permission that an installed Expo module declares', () => {
    const pattern = /<uses-permission\s+android:name="([^"]+)"/g;
    const modulePermissions = fs
      .readdirSync(path.join(projectDirectory, 'node_modules'))
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter((manifestPath) => fs.existsSync(path.join(projectDirectory, manifestPath)))
      .flatMap((manifestPath) => findCaptures(readProjectFile(manifestPath), pattern));

    expect(modulePermissions).not.toEqual([]);
    expect(findCaptures(readProjectFile(MANIFEST_PATH), pattern)).toEqual(
      expect.arrayContaining(modulePermissions),
    );
  });

  test.each([
    ['removes the push permission', 'c2dm.permission.RECEIVE" tools:node="remove"'],
    ['disables Firebase messaging', '"firebase_messaging_auto_init_enabled" android:value="false"'],
    [
      'disables Firebase analytics',
      '"firebase_analytics_collection_enabled" android:value="false"',
    ],
    ['disables Auto Backup', 'android:allowBackup="false"'],
    ['references the backup rules', 'android:dataExtractionRules="@xml/data_extraction_rules"'],
    ['locks the portrait orientation', 'android:screenOrientation="portrait"'],
    ['registers the URL scheme', '<data android:scheme="pipit"/>'],
  ])('%s', (_title, expectedText) => {
    expect(readProjectFile(MANIFEST_PATH)).toContain(expectedText);
  });

  test('can resolve the exact-alarm settings screen', () => {
    const queries = findCaptures(readProjectFile(MANIFEST_PATH), /<queries>(.*?)<\/queries>/gs);

    expect(queries.join()).toContain('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
  });

  test('excludes the database from cloud backup', () => {
    expect(readProjectFile(`${RESOURCES_PATH}/xml/data_extraction_rules.xml`)).toMatch(
      /<cloud-backup>.*<exclude domain="file" path="\." \/>.*<\/cloud-backup>/s,
    );
  });

  test('includes the database in a device transfer', () => {
    expect(readProjectFile(`${RESOURCES_PATH}/xml/data_extraction_rules.xml`)).toMatch(
      /<device-transfer>\s*<include domain="file" path="SQLite" \/>\s*<\/device-transfer>/,
    );
  });

  test('lists the supported locales', () => {
    const localeConfig = readProjectFile(`${RESOURCES_PATH}/xml/locales_config.xml`);

    expect(findCaptures(localeConfig, /android:name="([^"]+)"/g)).toEqual(LANGUAGES);
  });

  test.each([
    ['values', '#F2F5F1'],
    ['values-night', '#0D1210'],
  ])('sets the splash background in %s to %s', (directory, expectedColor) => {
    expect(readProjectFile(`${RESOURCES_PATH}/${directory}/colors.xml`)).toContain(
      `<color name="splashscreen_background">${expectedColor}</color>`,
    );
  });

  test.each([
    ['values', '#3B6A58'],
    ['values-night', '#8FC7AF'],
  ])('sets the accent color in %s to %s', (directory, expectedColor) => {
    expect(readProjectFile(`${RESOURCES_PATH}/${directory}/colors.xml`)).toContain(
      `<color name="colorAccent">${expectedColor}</color>`,
    );
  });

  test('uses the accent color in the app theme', () => {
    expect(readProjectFile(`${RESOURCES_PATH}/values/styles.xml`)).toContain(
      '<item name="colorAccent">@color/colorAccent</item>',
    );
  });
});

describe('the generated iOS project', () => {
  test('has the bundle identifier', () => {
    expect(readProjectFile('ios/Pipit.xcodeproj/project.pbxproj')).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.pipit\.coach"?;/,
    );
  });

  test('has no entitlement, push included', () => {
    expect(readProjectFile('ios/Pipit/Pipit.entitlements')).not.toContain('<key>');
  });

  test('declares no protected resource and no background mode', () => {
    expect(readProjectFile(INFO_PLIST_PATH)).not.toMatch(/UsageDescription|UIBackgroundModes/);
  });

  test('excludes the database from backup before React Native starts', () => {
    expect(readProjectFile('ios/Pipit/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions.*"SQLite".*isExcludedFromBackup = true.*startReactNative/s,
    );
  });

  test.each([
    ['CFBundleDisplayName', ['Pipit']],
    ['CFBundleLocalizations', LANGUAGES],
    ['CFBundleURLSchemes', ['pipit', 'app.pipit.coach']],
    ['UIUserInterfaceStyle', ['Automatic']],
    [
      'UISupportedInterfaceOrientations',
      ['UIInterfaceOrientationPortrait', 'UIInterfaceOrientationPortraitUpsideDown'],
    ],
  ])('sets %s to %j', (key, expectedValues) => {
    expect(getInfoPlistStrings(key)).toEqual(expectedValues);
  });
});
