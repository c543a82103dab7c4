const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'test/**', 'e2e/**'];

// A module may import from its own layer and from the layers after it.
const LAYERS = [
  ['app'],
  ['components', 'hooks'],
  ['ai', 'sync', 'stores'],
  ['storage', 'api', 'platform'],
  ['domain', 'format'],
];

const DEVELOPMENT_IMPORTS = { group: ['**/dev/**', '@test/*'], message: 'The app must not import development code.' };
const IMPURE_IMPORTS = { group: ['react', 'react-native*', 'expo*'], message: 'Domain rules are pure functions.' };

// The preview ignores such a space, and a phone reports an error.
const SPACE_OUTSIDE_TEXT = {
  selector:
    ':matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/]) > :matches(JSXExpressionContainer[expression.value=" "], JSXText[value=" "])',
  message: 'A space must be inside a Text component.',
};

function restrictImports(files, patterns) {
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function createLayerConfig(directories, index) {
  const group = LAYERS.slice(0, index).flatMap((layer) => layer.map((directory) => `@/${directory}/*`));
  return restrictImports(
    directories.map((directory) => `src/${directory}/**`),
    [
      DEVELOPMENT_IMPORTS,
      ...(group.length > 0 ? [{ group, message: 'A module must not import from a higher layer.' }] : []),
      ...(directories.includes('domain') ? [IMPURE_IMPORTS] : []),
    ],
  );
}

module.exports = defineConfig([
  { ignores: ['server', '**/dist', '**/.expo', 'src/api/generated', 'src/storage/migrations', 'test-results'] },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-definitions': ['error', 'interface'],
      // The compiler, Jest and Metro resolve imports.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Logs must never hold health data, so the app writes none.
  { files: ['src/**'], ignores: TEST_FILES, rules: { 'no-console': 'error' } },
  { files: ['src/**/*.tsx'], rules: { 'no-restricted-syntax': ['error', SPACE_OUTSIDE_TEXT] } },
  restrictImports(['index.tsx', 'src/**'], [DEVELOPMENT_IMPORTS]),
  ...LAYERS.map(createLayerConfig),
  // The one platform service that draws: iOS has no date dialog, so its picker sits in a panel made from the UI kit.
  restrictImports(['src/platform/DatePicker.tsx'], [DEVELOPMENT_IMPORTS]),
]);
