import { existsSync, readFileSync } from 'node:fs';
import { name as appName } from '../../app.json';
import { dependencies, version } from '../../package.json';
import {
  listFontFiles,
  readProjectFile,
  resolveProjectPath,
} from './projectFiles';

const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
const buildScript = readProjectFile('android/app/build.gradle');

function findPermissions(manifestXml: string) {
  const elements = manifestXml.match(/<uses-permission[^>]*>/g) ?? [];
  return elements.map((element) => ({
    name: /android:name="(.+?)"/.exec(element)?.[1],
    isRemoved: element.includes('tools:node="remove"'),
  }));
}

it('requests no permission', () => {
  const requestedPermissions = findPermissions(manifest).filter(
    ({ isRemoved }) => !isRemoved,
  );

  expect(requestedPermissions).toEqual([]);
});

it('removes every permission that a dependency declares', () => {
  const expectedRemovals = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(resolveProjectPath(path)))
    .flatMap((path) => findPermissions(readProjectFile(path)))
    .map(({ name }) => ({ name, isRemoved: true }));

  expect(expectedRemovals).not.toEqual([]);
  expect(findPermissions(manifest)).toEqual(
    expect.arrayContaining(expectedRemovals),
  );
});

it('opts out of system backup', () => {
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain(
    'android:dataExtractionRules="@xml/data_extraction_rules"',
  );
});

it.each(['cloud-backup', 'device-transfer'])(
  'excludes files and databases from %s',
  (sectionName) => {
    const rules = readProjectFile(
      'android/app/src/main/res/xml/data_extraction_rules.xml',
    );
    const section = rules.slice(
      rules.indexOf(`<${sectionName}>`),
      rules.indexOf(`</${sectionName}>`),
    );

    expect(section).toContain('<exclude domain="file" path="." />');
    expect(section).toContain('<exclude domain="database" path="." />');
  },
);

it('does not lock the orientation', () => {
  expect(manifest).not.toContain('android:screenOrientation');
});

it.each(listFontFiles())('bundles the current %s', (name) => {
  const sourceFont = readFileSync(
    resolveProjectPath(`src/assets/fonts/${name}`),
  );
  const bundledFont = readFileSync(
    resolveProjectPath(`android/app/src/main/assets/fonts/${name}`),
  );

  expect(bundledFont.equals(sourceFont)).toBe(true);
});

it('signs only the debug build with the debug key', () => {
  expect(buildScript.match(/\w+(?= \{[^{}]*signingConfigs\.debug)/g)).toEqual([
    'debug',
  ]);
});

it('has the version of package.json', () => {
  expect(buildScript).toContain(`versionName "${version}"`);
});

it('starts the component named in app.json', () => {
  const activity = readProjectFile(
    'android/app/src/main/java/com/headroom/dietracker/MainActivity.kt',
  );

  expect(activity).toContain(`getMainComponentName(): String = "${appName}"`);
});
