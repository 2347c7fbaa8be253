import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import english from '../locales/en.json';
import vietnamese from '../locales/vi.json';
import { createTemporaryDirectory } from './helpers/database';

const ROOT_DIRECTORY = join(__dirname, '..');
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'locales', 'plugins'];
const ANDROID_SOURCE = 'android/app/src/main';

const projectDirectory = createTemporaryDirectory();

beforeAll(() => {
  for (const path of PREBUILD_INPUTS) {
    cpSync(join(ROOT_DIRECTORY, path), join(projectDirectory, path), { recursive: true });
  }
  symlinkSync(join(ROOT_DIRECTORY, 'node_modules'), join(projectDirectory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
    stdio: 'pipe',
  });
});

function readGeneratedFile(path: string): string {
  return readFileSync(join(projectDirectory, path), 'utf8');
}

describe('iOS', () => {
  test('the iCloud container environment is set for internal builds', () => {
    expect(readGeneratedFile('ios/Posybook/Posybook.entitlements')).toMatch(
      /icloud-container-environment<\/key>\s*<string>Production</,
    );
  });

  test('the project has a widget extension target', () => {
    const project = readGeneratedFile('ios/Posybook.xcodeproj/project.pbxproj');

    expect(project).toContain('com.apple.product-type.app-extension');
    expect(project).toContain('app.posybook.widgets');
  });

  test.each([
    ['TodayWidget', '.systemSmall'],
    ['NextOrderWidget', '.accessoryRectangular'],
  ])('%s supports %s', (name, family) => {
    expect(readGeneratedFile(`ios/ExpoWidgetsTarget/${name}.swift`)).toContain(family);
  });

  test.each(['Posybook', 'ExpoWidgetsTarget'])('%s is in the App Group', (target) => {
    expect(readGeneratedFile(`ios/${target}/${target}.entitlements`)).toContain(
      '<string>group.app.posybook</string>',
    );
  });

  test('live activities are enabled', () => {
    expect(readGeneratedFile('ios/Posybook/Info.plist')).toMatch(
      /<key>NSSupportsLiveActivities<\/key>\s*<true\/>/,
    );
  });

  test('background processing is enabled', () => {
    expect(readGeneratedFile('ios/Posybook/Info.plist')).toContain('<string>processing</string>');
  });

  test.each(Object.keys(english.ios) as (keyof typeof english.ios)[])(
    '%s is set in both languages',
    (key) => {
      const readStrings = (language: string) =>
        readGeneratedFile(`ios/Posybook/Supporting/${language}.lproj/InfoPlist.strings`);

      expect(readGeneratedFile('ios/Posybook/Info.plist')).toContain(english.ios[key]);
      expect(readStrings('en')).toContain(`${key} = "${english.ios[key]}"`);
      expect(readStrings('vi')).toContain(`${key} = "${vietnamese.ios[key]}"`);
    },
  );

  test('no microphone or location access is requested', () => {
    expect(readGeneratedFile('ios/Posybook/Info.plist')).not.toMatch(/NSMicrophone|NSLocation/);
  });
});

describe('Android', () => {
  function listPermissions(state: 'requested' | 'removed'): string[] {
    const manifest = readGeneratedFile(`${ANDROID_SOURCE}/AndroidManifest.xml`);
    return [...manifest.matchAll(/<uses-permission android:name="[\w.]*?(\w+)"([^>]*)>/g)]
      .filter((match) => match[2]?.includes('tools:node="remove"') === (state === 'removed'))
      .map((match) => match[1] ?? '');
  }

  test('the app requests only the permissions that it uses', () => {
    expect(listPermissions('requested')).toEqual([
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('no library can add the microphone or location', () => {
    expect(listPermissions('removed')).toEqual(
      expect.arrayContaining(['RECORD_AUDIO', 'ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION']),
    );
  });

  test('the widget refreshes every 30 minutes', () => {
    expect(readGeneratedFile(`${ANDROID_SOURCE}/res/xml/widgetprovider_todaywidget.xml`)).toContain(
      'android:updatePeriodMillis="1800000"',
    );
  });

  test('notifications have the app’s icon', () => {
    expect(readGeneratedFile(`${ANDROID_SOURCE}/AndroidManifest.xml`)).toContain(
      '@drawable/notification_icon',
    );
  });
});
