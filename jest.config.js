// The first market's zone. A test file picks another with test/helpers/timeZoneEnvironment.js.
process.env.TZ = 'Asia/Ho_Chi_Minh';

const UNTRANSPILED_PACKAGES = [
  'react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'react-error-boundary',
];

const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-typescript', { onlyRemoveTypeImports: true }]],
        plugins: [
          '@babel/plugin-transform-modules-commonjs',
          '@babel/plugin-transform-dynamic-import',
        ],
      },
    ],
  },
};

function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test,dev}/**/*.test.tsx'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/helpers/setupScreenTests.ts'],
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
    moduleNameMapper: { '\\.css$': '<rootDir>/test/helpers/emptyStylesheet.ts' },
  };
}

module.exports = {
  // The first screen test of a run also transforms React Native.
  testTimeout: 240_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['<rootDir>/{src,server,test,dev,bench}/**/*.test.ts', '!**/test/e2e/**'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
    {
      ...nodeProject,
      displayName: 'chromium',
      testMatch: ['<rootDir>/test/e2e/**/*.test.ts'],
      globalSetup: '<rootDir>/test/e2e/helpers/startPreviewServer.ts',
      globalTeardown: '<rootDir>/test/e2e/helpers/stopPreviewServer.ts',
    },
  ],
};
