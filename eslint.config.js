const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// Each layer may import only from its own and later layers.
const LAYERS = [
  ['screens'],
  ['providers', 'components', 'hooks'],
  ['query', 'navigation'],
  ['services', 'stores'],
  ['api', 'theme', 'translations'],
  ['core'],
];

const toSourcePath = (directory) => `mobile/src/${directory}`;

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer.map(toSourcePath),
    from: LAYERS.slice(0, index + 1)
      .flat()
      .map(toSourcePath),
    message: 'Imports point from screens towards core, never back.',
  })),
  {
    target: ['mobile/src', 'mobile/app', 'mobile/index.ts'],
    from: ['mobile/dev', 'mobile/test', 'mobile/e2e', 'mobile/bench', 'mobile/tools'],
    message: 'Production code must not import development code.',
  },
];

module.exports = defineConfig([
  globalIgnores([
    'backend',
    '**/generated',
    '**/dist',
    '**/.expo',
    'mobile/android',
    'mobile/ios',
    'mobile/src/api/schema.ts',
  ]),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } },
    },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      // tsc checks these, and ESLint would parse every dependency to repeat it.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['mobile/test/**', 'mobile/e2e/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['mobile/src/core/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo|@react|node:)',
              message: 'The core is pure TypeScript.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['mobile/src/{components,screens}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Take colours from src/theme.',
        },
      ],
    },
  },
]);
