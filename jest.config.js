// Jest 29 runs CommonJS, so Babel converts the ES modules of the Node projects.
const nodeProject = {
  testEnvironment: 'node',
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

export default {
  globalSetup: '<rootDir>/test/support/globalSetup.js',
  globalTeardown: '<rootDir>/test/support/globalTeardown.js',
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/{common,dev,server,src}/**/*.test.js'],
    },
    { ...nodeProject, displayName: 'api', testMatch: ['<rootDir>/test/api/**/*.test.js'] },
    { ...nodeProject, displayName: 'fault', testMatch: ['<rootDir>/test/fault/**/*.test.js'] },
  ],
};
