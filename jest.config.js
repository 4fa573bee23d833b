import { availableParallelism } from 'node:os';

// An API instance opens up to 14 connections, and PostgreSQL allows 100 by default.
const MAX_WORKER_COUNT = 4;

// Jest's sandbox makes every read of a global slow, so it passes these to each module as arguments.
const sandboxInjectedGlobals = ['Array', 'Error', 'JSON', 'Map', 'Math', 'Object', 'Set', 'Symbol'];

// Jest 29 runs CommonJS, so Babel converts the ES modules of the Node projects.
const nodeProject = {
  testEnvironment: 'node',
  sandboxInjectedGlobals,
  transform: {
    '\\.js$': [
      'babel-jest',
      {
        configFile: false,
        plugins: ['@babel/plugin-transform-modules-commonjs', 'babel-plugin-transform-import-meta'],
      },
    ],
  },
};

function createFlowProject(platform, otherPlatform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/flow/**/*.test.js', `!**/*.${otherPlatform}.test.js`],
    resolver: '<rootDir>/test/flow/support/resolver.cjs',
    sandboxInjectedGlobals,
    setupFiles: ['<rootDir>/test/flow/support/mockLibraries.js'],
    setupFilesAfterEnv: ['<rootDir>/test/flow/support/setUpEnvironment.js'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          configFile: './test/flow/support/babel.config.cjs',
          caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
        },
      ],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!@?react-native|@?expo|@react-navigation|react-freeze|standard-navigation|gifted-charts-core)',
      '/node_modules/(@react-native/babel-preset|react-native-worklets/plugin)/',
    ],
  };
}

export default {
  globalSetup: '<rootDir>/test/support/globalSetup.js',
  globalTeardown: '<rootDir>/test/support/globalTeardown.js',
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  // Jest gives a worker 500 ms to exit, which is too short for Node to free a heap of gigabytes.
  workerIdleMemoryLimit: '600MB',
  testTimeout: 120_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/{common,dev,server,src}/**/*.test.js'],
    },
    { ...nodeProject, displayName: 'api', testMatch: ['<rootDir>/test/api/**/*.test.js'] },
    { ...nodeProject, displayName: 'fault', testMatch: ['<rootDir>/test/fault/**/*.test.js'] },
    {
      ...nodeProject,
      displayName: 'browser',
      testMatch: ['<rootDir>/test/browser/**/*.test.js'],
      globalSetup: '<rootDir>/test/browser/support/globalSetup.js',
      globalTeardown: '<rootDir>/test/browser/support/globalTeardown.js',
    },
    createFlowProject('ios', 'android'),
    createFlowProject('android', 'ios'),
  ],
};
