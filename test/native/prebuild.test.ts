import { XMLParser } from 'fast-xml-parser';
import fs from 'node:fs';
import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';

import { createTemporaryDirectory, runAutolinking, runLocalTool } from './expoCli';

/** Declared by Maven dependencies, whose manifests exist only in a Gradle build. */
const MAVEN_PERMISSIONS = {
  'com.herohan:UVCAndroid': [
    'CAMERA',
    'RECORD_AUDIO',
    'MANAGE_EXTERNAL_STORAGE',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'FOREGROUND_SERVICE',
  ],
  'androidx.biometric:biometric': ['USE_BIOMETRIC', 'USE_FINGERPRINT'],
};

const projectDirectory = createTemporaryDirectory();
const readProjectFile = (relativePath) => fs.readFileSync(path.resolve(projectDirectory, relativePath), 'utf8');

beforeAll(async () => {
  for (const name of ['app.json', 'package.json', 'index.tsx', 'assets', 'modules', 'plugins']) {
    fs.cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  fs.symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  await runLocalTool({ cwd: projectDirectory })`expo prebuild --no-install`;
});

describe('Android', () => {
  const APP_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (name) => name.startsWith('uses-permission'),
  });
  const readManifest = (manifestPath) => parser.parse(readProjectFile(manifestPath)).manifest;

  async function listLibraryManifestPaths() {
    const { modules } = await runAutolinking('resolve', 'android');
    const { dependencies } = await runAutolinking('react-native-config', 'android');
    const projects = [
      ...modules.flatMap((module) => module.projects ?? []),
      ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
    ];
    return projects.map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml')).filter(fs.existsSync);
  }

  test('the merged manifest has exactly the permissions that docs/building.md explains', async () => {
    const declarations = [APP_MANIFEST_PATH, ...(await listLibraryManifestPaths())]
      .map(readManifest)
      .flatMap((manifest) => [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])])
      .map(({ name, node }) => ({ name: name.replace('android.permission.', ''), isRemoved: node === 'remove' }));
    const permissions = new Set([...declarations.map(({ name }) => name), ...Object.values(MAVEN_PERMISSIONS).flat()]);
    for (const { name, isRemoved } of declarations) if (isRemoved) permissions.delete(name);

    const [permissionTable] = fs.readFileSync('docs/building.md', 'utf8').match(/^\| Android permission.*?\n\n/ms);
    expect([...permissions].sort()).toEqual(permissionTable.match(/(?<=`)[A-Z_]+(?=`)/g).sort());
  });

  test('the recording service declares each type that TypeScript can request, with its permission', async () => {
    const manifestPath = (await listLibraryManifestPaths()).find((candidate) => candidate.includes('/ride-sensors/'));
    const manifest = readManifest(manifestPath);
    const types = readProjectFile('modules/ride-sensors/index.ts')
      .match(/type ServiceType = .*/)[0]
      .match(/(?<=')\w+/g);
    const { service } = manifest.application;
    expect(service).toEqual({ name: '.RecordingService', exported: 'false', foregroundServiceType: types.join('|') });
    const typePermissions = types.map((type) => `FOREGROUND_SERVICE_${type.replace(/[A-Z]/g, '_$&').toUpperCase()}`);
    for (const name of [
      ...typePermissions,
      'FOREGROUND_SERVICE',
      'HIGH_SAMPLING_RATE_SENSORS',
      'POST_NOTIFICATIONS',
      'WAKE_LOCK',
    ]) {
      expect(manifest['uses-permission']).toContainEqual({ name: `android.permission.${name}` });
    }
  });

  test('other apps can open and share a file with the activity', () => {
    const { activity } = readManifest(APP_MANIFEST_PATH).application;
    const fileFilters = activity['intent-filter'].filter(({ data }) =>
      [data].flat().some((entry) => entry?.mimeType === 'application/octet-stream'),
    );
    expect(fileFilters.map(({ action }) => action.name)).toEqual([
      'android.intent.action.VIEW',
      'android.intent.action.SEND',
    ]);
    expect(activity.launchMode).toBe('singleTask');
  });

  test("R8 keeps Skia's classes, which its C++ code loads by name", () => {
    expect(readProjectFile('android/app/proguard-rules.pro')).toContain('-keep class com.shopify.reactnative.skia.**');
  });

  test('the Bluetooth plugin does not limit location to old Android versions', () => {
    const manifest = readManifest(APP_MANIFEST_PATH);
    expect(manifest['uses-permission']).toContainEqual({ name: 'android.permission.ACCESS_FINE_LOCATION' });
    expect(manifest['uses-permission-sdk-23']).toBeUndefined();
  });

  test('backup is off, and a rotation does not recreate the activity', () => {
    const { application } = readManifest(APP_MANIFEST_PATH);
    expect(application.allowBackup).toBe('false');
    expect(application.activity.screenOrientation).toBe('unspecified');
    expect(application.activity.configChanges.split('|')).toEqual(
      expect.arrayContaining(['orientation', 'screenSize']),
    );
  });

  test("expo-camera is built from source, without Google's ML Kit", async () => {
    const { configuration } = await runAutolinking('resolve', 'android');
    expect(configuration.buildFromSource).toContain('expo-camera');
    expect(readProjectFile('android/gradle.properties')).toContain('expo.camera.barcode-scanner-enabled=false');
    expect(readProjectFile('android/app/proguard-rules.pro')).toContain('-dontwarn com.google.mlkit.**');
  });

  test("Gradle uses RootEncoder's Kotlin version, and R8 shrinks release builds", () => {
    expect(readProjectFile('android/gradle.properties')).toContain('android.kotlinVersion=2.2.21');
    expect(readProjectFile('android/build.gradle')).toContain('kotlin-gradle-plugin:2.2.21');
    expect(readProjectFile('android/build.gradle')).toContain('jitpack.io');
    expect(readProjectFile('android/gradle.properties')).toContain('android.enableMinifyInReleaseBuilds=true');
  });

  test("the Gradle plugin that removes the RTMP client's logging is linked", async () => {
    const { modules } = await runAutolinking('resolve', 'android');
    const plugin = modules.flatMap(({ plugins = [] }) => plugins).find(({ group }) => group === 'app.trackside');
    // Gradle matches the included build by its directory's name.
    expect(plugin.id).toBe(path.basename(plugin.sourceDir));
    expect(fs.readFileSync(path.join(plugin.sourceDir, 'build.gradle.kts'), 'utf8')).toContain(`id = "${plugin.id}"`);
  });
});

describe('iOS', () => {
  let infoPlist;

  beforeAll(async () => {
    const { stdout } = await runLocalTool({ cwd: projectDirectory })`expo config --type introspect --json`;
    infoPlist = JSON.parse(stdout).ios.infoPlist;
  });

  test("Info.plist has exactly the usage descriptions that the app needs, in the app's own words", () => {
    const keys = readProjectFile('ios/Trackside/Info.plist').match(/NS\w+UsageDescription/g);
    expect(keys.sort()).toEqual([
      'NSBluetoothAlwaysUsageDescription',
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
    ]);
    for (const key of keys) expect(infoPlist[key]).toMatch(/^Trackside /);
  });

  test('audio, Bluetooth and location are the only background modes, and there is no entitlement', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio', 'bluetooth-central', 'location']);
    expect(readProjectFile('ios/Trackside/Trackside.entitlements')).not.toContain('<key>');
  });

  test('the app adopts the scene lifecycle, without which an Xcode 27 build crashes at launch', () => {
    const [scene] = infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    expect(scene.UISceneDelegateClassName).toMatch(/ExpoAppSceneDelegate$/);
    expect(readProjectFile('ios/Trackside/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
  });

  test('a file that another app opens arrives as a copy', () => {
    expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
    expect(infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes).toContain(
      infoPlist.UTImportedTypeDeclarations[0].UTTypeIdentifier,
    );
  });

  test('the app is dark, supports every orientation and controls the status bar', () => {
    expect(infoPlist).toMatchObject({ UIUserInterfaceStyle: 'Dark', UIViewControllerBasedStatusBarAppearance: false });
    expect(infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
  });
});
