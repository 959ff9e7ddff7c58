import { execFileSync } from 'node:child_process';
import en from './locales/en/system.json';
import ko from './locales/ko/system.json';

let infoPlist;

beforeAll(() => {
  const cli = require.resolve('expo/bin/cli');
  const printed = execFileSync(
    process.execPath,
    [cli, 'config', '--type', 'introspect', '--json'],
    {
      cwd: __dirname,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  ({ infoPlist } = JSON.parse(String(printed))._internal.modResults.ios);
});

test('the iOS project has the scene life cycle', () => {
  const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
});

test('camera, location and motion have purpose strings in both languages, and nothing else has one', () => {
  const purposes = (texts) =>
    Object.fromEntries(Object.entries(texts).filter(([key]) => key.endsWith('UsageDescription')));
  expect(purposes(infoPlist)).toEqual(purposes(en.ios));
  for (const texts of [infoPlist, ko.ios]) {
    expect(Object.keys(purposes(texts)).sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
  }
});
