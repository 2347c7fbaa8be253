const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'test/**', 'server/test/**'];
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'bench'];
const UI_LAYERS = ['screens', 'components', 'navigation', 'hooks'];

/** Forbids `files` to import from the named directories, and always from development code. */
function restrictImports(files, directories, packages = []) {
  const forbiddenDirectories = [...DEVELOPMENT_DIRECTORIES, ...directories].join('|');
  const patterns = [
    {
      regex: `^(\\.\\.?/)+(src/)?(${forbiddenDirectories})/`,
      message: 'This import goes against the layer order in docs/architecture.md.',
    },
    ...packages.map((name) => ({ group: [name], message: 'This layer must run without it.' })),
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'bench/build/', 'screenshots/', '{,dev/}{ios,android}/'] },
  expoConfig,
  {
    // TypeScript checks these, and the plugin's versions parse every dependency again.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      ...typescriptEslint.configs.recommended.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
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
  restrictImports(['index.ts', 'App.tsx', 'src/**', 'modules/**'], []),
  restrictImports(['src/{screens,components,navigation,hooks}/**'], ['db']),
  restrictImports(['src/store/**'], UI_LAYERS),
  restrictImports(['src/{sync,report}/**'], [...UI_LAYERS, 'store']),
  restrictImports(['src/{db,api}/**'], [...UI_LAYERS, 'store', 'sync']),
  restrictImports(
    ['src/domain/**'],
    [...UI_LAYERS, 'store', 'sync', 'api', 'db', 'services', 'i18n', 'theme', 'widgets'],
    ['react', 'react-native', 'expo*'],
  ),
  restrictImports(
    ['server/src/**'],
    [...UI_LAYERS, 'store', 'sync', 'services', 'i18n', 'widgets'],
  ),
]);
