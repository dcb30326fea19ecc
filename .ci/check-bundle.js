// Usage: node .ci/check-bundle.js PLATFORM CONFIG_PATH SOURCE_MAP_PATH
// Compares a release bundle's sources with the output of `react-native config`.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const commonNativeModules = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  '@react-native-vector-icons/ionicons',
  'react-native-bootsplash',
  'react-native-fs',
  'react-native-gesture-handler',
  'react-native-get-random-values',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
];
const expectedNativeModules = {
  android: [...commonNativeModules, 'react-native-share'],
  ios: commonNativeModules,
};
const forbiddenDirectories = {
  android: ['dev', 'test'],
  // react-native-share throws on import where it is not linked.
  ios: ['dev', 'test', 'node_modules/react-native-share'],
};

const [platform, configPath, sourceMapPath] = process.argv.slice(2);
const { root, dependencies } = JSON.parse(fs.readFileSync(configPath, 'utf8'));
const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));

function findSources(directory) {
  const prefix = path.join(root, directory, path.sep);
  return sources.filter((source) => source.startsWith(prefix));
}

const linkedModules = Object.keys(dependencies).filter(
  (name) => dependencies[name].platforms[platform],
);

assert.deepEqual(
  new Set(linkedModules),
  new Set(expectedNativeModules[platform]),
  `The modules autolinked on ${platform} differ from expectedNativeModules`,
);
assert.notDeepEqual(
  findSources('src'),
  [],
  `${sourceMapPath} lists no source under ${root}/src`,
);
for (const directory of forbiddenDirectories[platform]) {
  assert.deepEqual(
    findSources(directory),
    [],
    `The ${platform} bundle contains sources from ${directory}/`,
  );
}
