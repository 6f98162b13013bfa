const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const testFiles = ['**/*.test.{ts,tsx}', 'testing/**'];

const barrelImports = [
  { name: 'lucide-react-native', allowTypeImports: true, message: 'Import lucide-react-native/icons/<name>.' },
  { name: 'date-fns', message: 'Import date-fns/<function>.' },
  { name: 'react-native', importNames: ['Alert', 'Text'], message: 'Use useConfirm and AppText.' },
];

const missingInHermes = [
  ...['toSorted', 'formatToParts'].map((property) => ({ property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({ object: 'Intl', property })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it on both platforms.' }));

/** Imports point one way: app, domains, components and core, tokens. None reaches dev/ or testing/. */
function restrictLayer(files, higherLayers) {
  const group = [...higherLayers, 'dev', 'testing', 'e2e'].flatMap((layer) => [`@/${layer}/*`, `**/../${layer}/*`]);
  return {
    files,
    ignores: testFiles,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { paths: barrelImports, patterns: [{ group }] }],
      'no-restricted-properties': ['error', ...missingInHermes],
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(signDisplay|notation)$/]', message: 'Hermes on iOS ignores this option.' },
        { selector: 'Property[key.name="fontWeight"]', message: 'Android needs one font family per weight.' },
      ],
    },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'server/', 'core/api/generated/', 'test-results/', 'playwright-report/'] },
  expoConfig,
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    rules: {
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
          pathGroups: [{ pattern: '@/**', group: 'parent' }],
        },
      ],
      // tsc reports these, and the plugin parses every imported package to do the same.
      'import/namespace': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: testFiles, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictLayer(['index.tsx', 'app/**'], []),
  restrictLayer(['domains/**'], ['app']),
  restrictLayer(['components/**', 'core/**'], ['app', 'domains']),
  restrictLayer(['tokens/**'], ['app', 'domains', 'components', 'core']),
]);
