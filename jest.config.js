const nodeProject = {
  testEnvironment: 'node',
  setupFiles: ['<rootDir>/test/support/configureFastCheck.js'],
};

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  projects: [
    { ...nodeProject, displayName: 'logic', testMatch: ['<rootDir>/test/{unit,integration}/**/*.test.js'] },
    {
      displayName: 'native',
      preset: 'jest-expo',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      testMatch: ['<rootDir>/test/native/**/*.test.js'],
    },
    { ...nodeProject, displayName: 'real', testMatch: ['<rootDir>/test/real/**/*.test.js'] },
  ],
};
