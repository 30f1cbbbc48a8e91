const {existsSync, readdirSync} = require('node:fs');
const reactNative = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');

const LAYERS = ['app', 'screens', 'features', 'entities', 'shared'];
const slicesOf = layer =>
  existsSync(`src/${layer}`) ? readdirSync(`src/${layer}`) : [];

const zones = [
  ...LAYERS.slice(1).map((layer, above) => ({
    target: `src/${layer}`,
    from: LAYERS.slice(0, above + 1).map(higher => `src/${higher}`),
    message: 'Imports point down the layers.',
  })),
  ...['features', 'screens'].flatMap(layer =>
    slicesOf(layer).map(slice => ({
      target: `src/${layer}/${slice}`,
      from: `src/${layer}`,
      except: [slice],
      message: `What several ${layer} need belongs in a lower layer.`,
    })),
  ),
  {
    target: LAYERS.map(layer => `src/${layer}`),
    from: 'src/services',
    message: 'Only an entry imports the native adapters.',
  },
  {
    target: ['src', 'server'],
    from: ['dev', 'test'],
    message: 'Stand-ins are handed in by a dev entry.',
  },
];

module.exports = [
  {ignores: ['android', 'ios', 'build', '.expo', 'test-results']},
  ...reactNative,
  {
    files: ['**/*.js'],
    languageOptions: {globals: {__dirname: 'readonly'}},
    // The project has no Flow.
    rules: {'ft-flow/define-flow-type': 'off', 'ft-flow/use-flow-type': 'off'},
  },
  {
    // Cube states and device packets are bit fields.
    rules: {'no-bitwise': 'off'},
  },
  {
    files: ['{src,server,dev}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    plugins: {import: importPlugin},
    settings: {'import/resolver': {typescript: true}},
    rules: {
      'import/no-restricted-paths': ['error', {zones}],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/shared/ui/theme/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours come from the theme.',
        },
      ],
    },
  },
];
