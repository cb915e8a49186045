// What a native build starts from, as far as it can be seen without Xcode or Android's SDK.
import { execFileSync } from 'node:child_process';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Platform } from 'react-native';
import { dependencies } from '../package.json';
import { onIos } from './native/phone';

const app = join(__dirname, '..');
const scratch = fs.mkdtempSync(join(tmpdir(), 'roq-prebuild-'));
afterAll(() => fs.rmSync(scratch, { recursive: true }));

function node(cwd: string, args: string[], settings = {}) {
  // No setting of the developer's own, and no NODE_PATH from pnpm, which Xcode does not have.
  const { PATH, HOME } = process.env;
  const env = { PATH, HOME, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings };
  return execFileSync(process.execPath, args, { cwd, env, encoding: 'utf8', stdio: 'pipe' });
}

/** In a copy, since the developer may have native folders of their own. */
function prebuild(settings: object) {
  const copy = fs.mkdtempSync(join(scratch, 'app-'));
  for (const name of ['app.config.ts', 'package.json'])
    fs.cpSync(join(app, name), join(copy, name));
  for (const name of ['assets', 'node_modules']) fs.symlinkSync(join(app, name), join(copy, name));
  const cli = join(app, 'node_modules/expo/bin/cli');
  node(copy, [cli, 'prebuild', '--no-install', '--platform', Platform.OS], settings);
  const folder = join(copy, Platform.OS);
  const read = (file: string) =>
    fs.readFileSync(join(folder, file), 'utf8').replace(/>\s+</g, '><');
  return { folder, read, has: (file: string) => fs.existsSync(join(folder, file)) };
}

const ENTITLEMENTS = 'OrderingQueue/OrderingQueue.entitlements';
const XCODE_PROJECT = 'OrderingQueue.xcodeproj/project.pbxproj';

(onIos ? describe : describe.skip)('the Xcode project', () => {
  test('has scenes and the sounds, and needs nothing that a free account lacks', () => {
    const { read } = prebuild({});
    const plist = read('OrderingQueue/Info.plist');
    expect(plist).toContain('<key>UIApplicationSceneManifest</key>');
    expect(read('OrderingQueue/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
    expect(plist).toContain('<key>NSAllowsArbitraryLoads</key><false/>');
    expect(plist).toContain('<key>NSAllowsLocalNetworking</key><true/>');
    expect(plist).not.toContain('UIBackgroundModes');
    expect(plist.match(/(?<=NS)\w+(?=UsageDescription)/g)).toEqual([
      'Camera',
      'LocalNetwork',
      'PhotoLibrary',
    ]);
    expect(read(ENTITLEMENTS)).not.toContain('<key>');
    expect(read(XCODE_PROJECT)).toMatch(/alarm\.wav in Resources/);
    expect(read(XCODE_PROJECT)).not.toContain('sentry-xcode');
  });

  test('takes push, a passkey domain and an upload to Sentry from its settings', () => {
    const { folder, read } = prebuild({
      IOS_PUSH: 'on',
      PASSKEY_DOMAIN: 'orders.example.com',
      SENTRY_AUTH_TOKEN: 'token',
    });
    expect(read(ENTITLEMENTS)).toContain('<key>aps-environment</key>');
    expect(read(ENTITLEMENTS)).toContain('<string>webcredentials:orders.example.com</string>');
    expect(read(XCODE_PROJECT)).toContain('sentry-xcode.sh');
    // That script finds its tool in this way, and the tool must be the one that Sentry pins.
    const tool = node(folder, ['--print', "require('@sentry/cli/package.json').version"]);
    const pinned = require('@sentry/react-native/package.json').dependencies['@sentry/cli'];
    expect(tool.trim()).toBe(pinned);
  });
});

(onIos ? describe.skip : describe)('the Gradle project', () => {
  test('has the sounds, few permissions, no backup and no Firebase', () => {
    const { read, has } = prebuild({});
    const manifest = read('app/src/main/AndroidManifest.xml');
    expect(manifest.match(/(?<=android\.permission\.)\w+(?![^>]*"remove")/g)).toEqual([
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('android:usesCleartextTraffic="true"');
    expect(has('app/src/main/res/raw/alarm.wav')).toBe(true);
    expect(read('app/build.gradle')).not.toContain('google-services');
  });

  test("takes the operator's Firebase project from its settings", () => {
    const file = join(scratch, 'firebase.json');
    fs.writeFileSync(file, '{"project_info":{}}');
    const { read } = prebuild({ GOOGLE_SERVICES_FILE: file });
    expect(read('app/google-services.json')).toBe('{"project_info":{}}');
    expect(read('app/build.gradle')).toContain('com.google.gms.google-services');
  });
});

test('each package with native code is linked, and in one version', () => {
  const tool = join(app, 'node_modules/expo/bin/autolinking');
  const ask = (command: string, platform: string) =>
    JSON.parse(node(app, [tool, command, '--json', '--platform', platform]));
  const platform = onIos ? 'apple' : 'android';
  expect(ask('verify', platform).duplicates).toEqual([]);

  const linked = [
    ...ask('resolve', platform).modules.map(({ packageName }) => packageName),
    ...Object.keys(ask('react-native-config', Platform.OS).dependencies),
  ];
  const native = Object.keys(dependencies).filter((name) =>
    fs.existsSync(join(app, 'node_modules', name, Platform.OS)),
  );
  expect(native).toContain('react-native-passkeys');
  expect(native.filter((name) => !linked.includes(name))).toEqual([]);
});
