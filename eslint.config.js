const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const FOLDERS = ['domain', 'src', 'api', 'engine', 'db', 'server', 'dev', 'e2e', 'bench', 'test'];
const TESTS = ['**/__tests__/**', 'e2e/**', 'test/**'];

/** Lets `files` import only the `allowed` folders, and the types of `typesOnly`. */
const boundary = (files, allowed, typesOnly = []) => ({
  files,
  ignores: TESTS,
  rules: {
    'import/no-restricted-paths': [
      'error',
      {
        basePath: __dirname,
        zones: FOLDERS.filter((folder) => ![...allowed, ...typesOnly].includes(folder)).map((folder) => ({
          target: '.',
          from: folder,
        })),
      },
    ],
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { patterns: typesOnly.map((folder) => ({ regex: `^(\\.\\./)+${folder}/`, allowTypeImports: true })) },
    ],
  },
});

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'test-results/', 'coverage/'] },
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      ...Object.assign({}, ...typescript.configs.recommended.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      // The compiler checks these, and far faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{api,engine,db}/**/*.ts'],
    ignores: TESTS,
    languageOptions: { parserOptions: { project: 'tsconfig.server.json', tsconfigRootDir: __dirname } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly', beforeEach: 'readonly' } },
  },
  {
    files: TESTS,
    rules: { '@typescript-eslint/no-explicit-any': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  boundary(['domain/**/*.ts'], ['domain']),
  boundary(['src/**/*.{ts,tsx}', 'App.tsx', 'index.ts'], ['src', 'domain']),
  boundary(['db/**/*.ts'], ['db', 'domain']),
  boundary(['server/**/*.ts'], ['server', 'db', 'domain']),
  boundary(['engine/**/*.ts'], ['engine', 'server', 'db', 'domain']),
  boundary(['api/**/*.ts'], ['api', 'server', 'db', 'domain'], ['engine']),
]);
