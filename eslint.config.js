const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const DEV_CODE = {
  group: ['**/dev/*', '@test/*', '**/test/*'],
  message: 'src ships without dev/ and test/.',
};
const PARENT_DIRECTORY = { group: ['../../*'], message: 'Import another directory through "@/".' };
const FRAMEWORKS = {
  regex: '^(react|expo|@expo|nativewind|lucide|zustand|i18next)',
  message: 'This layer is plain TypeScript.',
};
// These root modules add megabytes to the bundle; import one icon or one function instead.
const ROOT_MODULES = ['lucide-react-native', 'date-fns'].map((name) => ({
  name,
  allowTypeImports: true,
}));

/** Forbids the files of one layer to import the layers listed in forbiddenLayers. */
function restrictImports(files, forbiddenLayers, ...extraPatterns) {
  const layerPatterns = forbiddenLayers.map((layer) => ({
    regex: `^(@|\\.\\.)/${layer}/`,
    message: 'Imports point one way: app, features, ui/storage/services, domain, data.',
  }));
  const patterns = [DEV_CODE, PARENT_DIRECTORY, ...layerPatterns, ...extraPatterns];
  return {
    files: [files],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { paths: ROOT_MODULES, patterns }],
    },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'test-results'] },
  expoConfig,
  {
    // The type checker covers these, and they parse every imported package.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['{src,dev,scripts}/**/*.{ts,tsx}', 'index.tsx'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    // Table loaders call require() so that a table is evaluated on first use.
    files: ['src/data/**/*.ts', 'tailwind.config.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports('src/**/*.{ts,tsx}', ['app']),
  restrictImports('src/ui/**/*.{ts,tsx}', [
    'app',
    'features',
    'storage',
    'services',
    'domain/tools',
  ]),
  restrictImports('src/storage/**/*.ts', ['app', 'features', 'ui', 'services']),
  restrictImports('src/services/**/*.{ts,tsx}', ['app', 'features', 'ui']),
  restrictImports(
    'src/domain/**/*.ts',
    ['app', 'features', 'ui', 'storage', 'services', 'i18n'],
    FRAMEWORKS,
  ),
  restrictImports(
    'src/data/**/*.ts',
    ['app', 'features', 'ui', 'storage', 'services', 'i18n', 'domain'],
    FRAMEWORKS,
  ),
]);
