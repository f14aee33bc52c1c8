import plist from '@expo/plist';
import { INCIDENT_KINDS } from '@traffic/core/api/incident';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { readBuildEnvironment } from '../../config/build-environment';

const APP_DIRECTORY = path.resolve(__dirname, '../..');
const BUILD_VARIABLES = {
  APP_IDENTIFIER: 'com.example.alerts',
  EXPO_PUBLIC_SERVER_URL: 'https://alerts.example.com/',
  ADMOB_IOS_APP_ID: 'ca-app-pub-1~2',
  ADMOB_ANDROID_APP_ID: 'ca-app-pub-1~3',
};
const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'prebuild-'));
const readText = (filePath) => fs.readFileSync(path.join(projectDirectory, filePath), 'utf8');
const readPlist = (filePath) => plist.parse(readText(`ios/${filePath}`));

// Prebuild edits package.json, so it runs on a copy of the project.
beforeAll(() => {
  for (const name of ['package.json', 'app.config.ts', 'assets', 'config', 'src/ui']) {
    fs.cpSync(path.join(APP_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(APP_DIRECTORY, '../../node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, ...BUILD_VARIABLES, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

test('iOS declares its background modes, Live Activity, URL scheme and AdMob id', () => {
  const infoPlist = readPlist('TrafficAlert/Info.plist');
  expect(infoPlist).toMatchObject({
    UIBackgroundModes: expect.arrayContaining(['audio', 'location']),
    NSSupportsLiveActivities: true,
    GADApplicationIdentifier: BUILD_VARIABLES.ADMOB_IOS_APP_ID,
    GADDelayAppMeasurementInit: true,
  });
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('trafficalert');
});

test('iOS has only the permission strings that it needs, each also in Chinese', () => {
  const permissionKeys = Object.keys(readPlist('TrafficAlert/Info.plist')).filter(
    // expo-dev-client removes the local network string from a release build.
    (key) => key.includes('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );
  expect(permissionKeys).toEqual([
    'NSCameraUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  const chineseStrings = readText('ios/TrafficAlert/Supporting/zh-Hant.lproj/InfoPlist.strings');
  for (const key of permissionKeys) {
    expect(chineseStrings).toMatch(new RegExp(`"${key}" = "\\p{Script=Han}`, 'u'));
  }
});

test('iOS has its entitlements and privacy manifest', () => {
  const appGroups = { 'com.apple.security.application-groups': ['group.com.example.alerts'] };
  expect(readPlist('ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements')).toEqual(appGroups);
  expect(readPlist('TrafficAlert/TrafficAlert.entitlements')).toEqual({
    ...appGroups,
    'aps-environment': 'development',
    'com.apple.developer.applesignin': ['Default'],
    'com.apple.developer.associated-domains': ['applinks:alerts.example.com'],
  });
  const manifest = readPlist('TrafficAlert/PrivacyInfo.xcprivacy');
  expect(manifest.NSPrivacyTracking).toBe(false);
  expect(
    manifest.NSPrivacyCollectedDataTypes.map((type) => type.NSPrivacyCollectedDataType),
  ).toContain('NSPrivacyCollectedDataTypePreciseLocation');
});

test('the widget extension has the Live Activity, an icon for each kind and the font', () => {
  expect(readText('ios/ExpoWidgetsTarget/index.swift')).toContain('WidgetLiveActivity()');
  for (const kind of INCIDENT_KINDS) {
    expect(readText(`ios/ExpoWidgetsTarget/KindIcons.xcassets/${kind}.imageset/icon.svg`)).toMatch(
      / d="M/,
    );
  }
  const [fontFileName] = readPlist('ExpoWidgetsTarget/Info.plist').UIAppFonts;
  const project = readText('ios/TrafficAlert.xcodeproj/project.pbxproj');
  const [, phaseId] =
    /ExpoWidgetsTarget \*\/ = {\s+isa = PBXNativeTarget;[^}]*?(\w+) \/\* Resources/.exec(project);
  const [resourcesPhase] = new RegExp(`${phaseId} /\\* Resources \\*/ = {[^}]*`).exec(project);
  expect(resourcesPhase).toContain('KindIcons.xcassets');
  expect(resourcesPhase).toContain(fontFileName);
});

test('Android declares background location, its links and its AdMob id', () => {
  const manifest = readText('android/app/src/main/AndroidManifest.xml');
  for (const permission of [
    'ACCESS_FINE_LOCATION',
    'ACCESS_BACKGROUND_LOCATION',
    'FOREGROUND_SERVICE_LOCATION',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
  ]) {
    expect(manifest).toContain(`"android.permission.${permission}"/>`);
  }
  for (const permission of ['MODIFY_AUDIO_SETTINGS', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']) {
    expect(manifest).toContain(`"android.permission.${permission}" tools:node="remove"`);
  }
  expect(manifest).toContain('android:scheme="trafficalert"');
  expect(
    /<intent-filter android:autoVerify="true".*?<\/intent-filter>/s.exec(manifest)[0],
  ).toContain(
    '<data android:scheme="https" android:host="alerts.example.com" android:path="/redeem"/>',
  );
  expect(manifest).toContain(BUILD_VARIABLES.ADMOB_ANDROID_APP_ID);
  expect(readText('android/app/src/main/res/values-b+zh+Hant/strings.xml')).toContain('路況警示');
});

test('a release build is refused without an HTTPS server and a contact address', () => {
  const variables = { APP_VARIANT: 'release', EXPO_PUBLIC_SERVER_URL: 'http://example.com' };
  expect(() => readBuildEnvironment(variables)).toThrow(
    /EXPO_PUBLIC_SERVER_URL.*EXPO_PUBLIC_CONTACT_EMAIL/s,
  );
});
