const { availableParallelism } = require('node:os');

const [babelJest, babelOptions] = require('jest-expo/jest-preset').transform['\\.[jt]sx?$'];

// The presets for one platform carry no Babel preset of their own.
const babelFor = (platform) => [babelJest, { ...babelOptions, caller: { ...babelOptions.caller, platform } }];

const app = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  testMatch,
  setupFilesAfterEnv: ['<rootDir>/test/appSetup.js'],
  transform: { '\\.[jt]sx?$': babelFor(platform), '\\.mjs$': babelFor(platform) },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify/flash-list|lucide-|d3-|internmap))',
    '/node_modules/@react-native/babel-preset/',
  ],
});

const node = (displayName, roots) => ({
  displayName,
  testEnvironment: 'node',
  roots: roots.map((folder) => `<rootDir>/${folder}`),
  testMatch: ['**/*.test.ts'],
  transform: {
    '\\.m?[jt]s$': [
      'babel-jest',
      {
        presets: ['@babel/preset-typescript'],
        plugins: [
          '@babel/plugin-transform-export-namespace-from',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(content-disposition|cookie|fastify-type-provider-zod|expo-server-sdk)/)',
  ],
});

module.exports = {
  testTimeout: 60_000,
  // More would outrun the 100 connections that PostgreSQL allows by default.
  maxWorkers: Math.min(3, availableParallelism()),
  projects: [
    node('server', ['api', 'engine', 'domain', 'db', 'server', 'dev', 'bridge', 'bench']),
    node('system', ['e2e/system']),
    app('ios', ['**/*.test.ts?(x)']),
    // Every screen, and the two parts that differ by platform: the time picker and the lock.
    app('android', ['**/{everyScreen,RulesEditor,appLock}.test.tsx']),
  ],
};
