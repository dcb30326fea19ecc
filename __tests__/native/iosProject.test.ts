import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { listFontFiles, readProjectFile } from './projectFiles';

const infoPlist = readProjectFile('ios/Headroom/Info.plist');
const project = readProjectFile('ios/Headroom.xcodeproj/project.pbxproj');

function getInfoPlistArray(key: string): string[] {
  const pattern = new RegExp(`<key>${key}</key>\\s*<array>.*?</array>`, 's');
  return pattern.exec(infoPlist)?.[0].match(/(?<=<string>)[^<]+/g) ?? [];
}

it('declares no permission purpose string', () => {
  expect(infoPlist).not.toContain('UsageDescription');
});

it('declares no tracking and no collected data', () => {
  const privacyManifest = readProjectFile('ios/Headroom/PrivacyInfo.xcprivacy');

  expect(privacyManifest).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
  expect(privacyManifest).toMatch(/CollectedDataTypes<\/key>\s*<array\/>/);
});

it('excludes the storage directory from backup at launch', () => {
  const appDelegate = readProjectFile('ios/Headroom/AppDelegate.swift');

  expect(appDelegate).toContain('try excludeStorageFromBackup()');
  expect(appDelegate).toContain('isExcludedFromBackup = true');
});

it.each([
  'UISupportedInterfaceOrientations',
  'UISupportedInterfaceOrientations~ipad',
])('lists portrait and landscape in %s', (key) => {
  expect(getInfoPlistArray(key)).toEqual(
    expect.arrayContaining([
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
      'UIInterfaceOrientationPortrait',
    ]),
  );
});

it.each([...listFontFiles(), 'Ionicons.ttf'])('registers %s', (name) => {
  expect(getInfoPlistArray('UIAppFonts')).toContain(name);
});

it.each([...listFontFiles(), 'BootSplash.storyboard', 'PrivacyInfo.xcprivacy'])(
  'copies %s into the app bundle',
  (name) => {
    expect(project).toContain(`/* ${name} in Resources */,`);
  },
);

it('has the version of package.json in both configurations', () => {
  expect(project.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([
    version,
    version,
  ]);
});

it('starts the component named in app.json', () => {
  expect(readProjectFile('ios/Headroom/SceneDelegate.swift')).toContain(
    `withModuleName: "${appName}"`,
  );
});
