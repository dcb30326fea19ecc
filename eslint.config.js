const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import-x');

// A layer may import only the layers that follow it.
const layers = [
  'screens',
  'components',
  'hooks',
  'stores',
  'services',
  'domain',
  'utils',
];

const layerZones = layers.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: layers.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
}));

module.exports = [
  { ignores: ['android', 'ios', '**/build', 'coverage', 'test-results'] },
  ...reactNativeConfig,
  {
    plugins: { import: importPlugin },
    settings: {
      'import-x/resolver-next': [
        importPlugin.createNodeResolver({
          extensions: ['.ts', '.tsx', '.js', '.json'],
        }),
      ],
    },
    rules: {
      'import/order': [
        'error',
        {
          'newlines-between': 'never',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['./src', './App.tsx', './index.js'],
              from: ['./dev', './test'],
            },
            {
              target: ['./src/!(adapters)/**', './App.tsx', './dev', './test'],
              from: './src/adapters',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['App.tsx', '{src,dev}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    // `const Name = observer(function Name() {})` is MobX's documented form.
    files: ['src/**/*.tsx'],
    rules: { '@typescript-eslint/no-shadow': 'off' },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'mobx*'] }],
    },
  },
  {
    files: ['__tests__/**'],
    rules: { 'jest/expect-expect': 'error' },
  },
];
