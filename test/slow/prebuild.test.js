import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { XML } from 'expo/config-plugins';
import plist from 'plist';

import { expo as app } from '../../app.json';
import { captures, ROOT } from '../native/sources';
import { runExpo } from './expoCli';

let project;

const read = (file) => readFileSync(join(project, file), 'utf8');
const readPlist = (file) => plist.parse(read(file));
const readXml = (file) => XML.parseXMLAsync(read(`android/app/src/${file}`));
const readManifest = async (build) => (await readXml(`${build}/AndroidManifest.xml`)).manifest;

const isRemoved = ({ $ }) => $['tools:node'] === 'remove';
const shortNames = (entries) => entries.map(({ $ }) => $['android:name'].split('.').at(-1)).sort();
const removed = (entries) => shortNames(entries.filter(isRemoved));
const kept = (entries) => shortNames(entries.filter((entry) => !isRemoved(entry)));

beforeAll(() => {
  project = mkdtempSync(join(tmpdir(), 'andante-prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins', 'targets']) {
    cpSync(join(ROOT, name), join(project, name), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'));
  runExpo(['prebuild', '--no-install', '--template', './node_modules/expo/template.tgz'], project);
});

afterAll(() => rmSync(project, { recursive: true }));

describe('Android', () => {
  test('a release asks only for the microphone, audio settings and vibration', async () => {
    const main = (await readManifest('main'))['uses-permission'];
    const dropped = removed((await readManifest('release'))['uses-permission']);

    expect(dropped).toEqual(['ACCESS_NETWORK_STATE', 'INTERNET']);
    expect(kept(main).filter((name) => !dropped.includes(name))).toEqual([
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
    expect(removed(main)).toEqual([
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('a debug build can still reach Metro', async () => {
    expect(kept((await readManifest('main'))['uses-permission'])).toContain('INTERNET');
    expect(removed((await readManifest('debug'))['uses-permission'])).toEqual([]);
  });

  test("a release drops the billing client's telemetry, and the app adds no service", async () => {
    const [release] = (await readManifest('release')).application;
    const [main] = (await readManifest('main')).application;

    expect(removed(release.service)).toEqual([
      'JobInfoSchedulerService',
      'TransportBackendDiscovery',
    ]);
    expect(removed(release.receiver)).toEqual(['AlarmManagerSchedulerBroadcastReceiver']);
    expect(main.service).toBeUndefined();
  });

  test('every kind of backup takes the database alone', async () => {
    const [{ $: application }] = (await readManifest('main')).application;
    const rulesFor = (attribute) => readXml(`main/res/${application[attribute].slice(1)}.xml`);
    const databaseOnly = {
      include: [
        { $: { domain: 'database', path: 'RKStorage' } },
        { $: { domain: 'database', path: 'RKStorage-journal' } },
        { $: { domain: 'database', path: 'RKStorage-wal' } },
      ],
    };

    expect(application['android:allowBackup']).toBe('true');
    expect(await rulesFor('android:fullBackupContent')).toEqual({
      'full-backup-content': databaseOnly,
    });
    expect(await rulesFor('android:dataExtractionRules')).toEqual({
      'data-extraction-rules': {
        'cloud-backup': [databaseOnly],
        'device-transfer': [databaseOnly],
      },
    });
  });

  test('the activity rotates, and is not recreated by a payment or a configuration change', async () => {
    const [{ $: activity }] = (await readManifest('main')).application[0].activity;

    expect(activity['android:launchMode']).toBe('singleTop');
    expect(activity['android:screenOrientation']).toBe('unspecified');
    expect(activity['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['orientation', 'screenSize', 'uiMode', 'fontScale', 'navigation']),
    );
  });

  test('a right-to-left system language does not mirror the layout', async () => {
    const [{ $: application }] = (await readManifest('main')).application;

    expect(application['android:supportsRtl']).toBe('false');
  });

  test('a release is minified and optimised, with resource shrinking off', () => {
    const properties = read('android/gradle.properties');

    expect(properties).toContain('android.enableMinifyInReleaseBuilds=true');
    expect(properties).not.toContain('android.enableShrinkResourcesInReleaseBuilds=true');
    expect(read('android/app/build.gradle')).toContain('"proguard-android-optimize.txt"');
  });

  test('R8 keeps the JNI methods and the Expo module list', () => {
    const [fileList] = captures(read('android/app/build.gradle'), /proguardFiles (.*)/g);
    const rules = captures(fileList, /"([^"]+\.pro)"/g)
      .map((file) => read(`android/app/${file}`))
      .join('\n');

    expect(rules).toContain('class app.andante.** { native <methods>; }');
    expect(rules).toContain('-keep class expo.modules.ExpoModulesPackageList');
  });

  test("the widget's link opens the app", () => {
    expect(read('android/app/src/main/AndroidManifest.xml')).toContain('android:scheme="andante"');
  });

  test('the build starts at API 28 and gives the log 20 MB', () => {
    expect(read('android/gradle.properties').split('\n')).toEqual(
      expect.arrayContaining(['android.minSdkVersion=28', 'AsyncStorage_db_size_in_MB=20']),
    );
  });
});

describe('iOS', () => {
  const info = () => readPlist('ios/Andante/Info.plist');
  const xcodeProject = () => read('ios/Andante.xcodeproj/project.pbxproj');
  const settingValues = (name) =>
    captures(xcodeProject(), new RegExp(`\\b${name} = "?([^";]+)`, 'g'));

  test('the app asks for the microphone alone, in its own words, and never in the background', () => {
    const requests = Object.keys(info()).filter((key) => key.endsWith('UsageDescription'));

    expect(requests).toEqual(['NSMicrophoneUsageDescription']);
    expect(info().NSMicrophoneUsageDescription).toContain('never recorded');
    expect(info().UIBackgroundModes).toBeUndefined();
  });

  test('the log is backed up', () => {
    expect(info().RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test("the app has a scene, follows the theme, rotates and answers the widget's link", () => {
    expect(info().UIApplicationSceneManifest.UISceneConfigurations).toBeDefined();
    expect(info().UIUserInterfaceStyle).toBe('Automatic');
    expect(info().UISupportedInterfaceOrientations).toHaveLength(4);
    expect(info().CFBundleURLTypes[0].CFBundleURLSchemes).toContain('andante');
  });

  test("the scene delegate keeps an iPad's window controls in the safe-area inset", () => {
    const { UISceneConfigurations } = info().UIApplicationSceneManifest;
    const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;

    expect(scene.UISceneDelegateClassName).toBe('$(PRODUCT_MODULE_NAME).SceneDelegate');
    expect(read('ios/Andante/AppDelegate.swift')).toMatch(
      /class SceneDelegate: ExpoAppSceneDelegate \{.*\.minimal/s,
    );
  });

  test.each(['ios/Andante', 'targets/widget'])('%s declares no tracking and no data', (folder) => {
    expect(readPlist(`${folder}/PrivacyInfo.xcprivacy`)).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('the widget is embedded, and runs on every phone and tablet that the app does', () => {
    const id = app.ios.bundleIdentifier;

    expect(xcodeProject()).toContain('AndanteWidget.appex in Embed Foundation Extensions');
    expect(settingValues('PRODUCT_BUNDLE_IDENTIFIER')).toEqual([id, `${id}.widget`]);
    expect(settingValues('IPHONEOS_DEPLOYMENT_TARGET')).toEqual(['16.4']);
    expect(settingValues('TARGETED_DEVICE_FAMILY')).toEqual(['1,2']);
    expect(settingValues('MARKETING_VERSION')).toEqual([app.version]);
  });

  test('the app and the widget are entitled to one shared group and nothing else', () => {
    const group = { 'com.apple.security.application-groups': ['group.app.andante.practice'] };
    const files = settingValues('CODE_SIGN_ENTITLEMENTS');

    expect(files.map((file) => readPlist(`ios/${file}`))).toEqual([group, group]);
  });

  test('the widget is a WidgetKit extension with the fonts that it lists', () => {
    const { NSExtension, UIAppFonts } = readPlist('targets/widget/Info.plist');
    const files = readdirSync(join(project, 'targets/widget'));

    expect(NSExtension.NSExtensionPointIdentifier).toBe('com.apple.widgetkit-extension');
    expect(files.filter((file) => file.endsWith('.ttf'))).toEqual(UIAppFonts);
  });
});
