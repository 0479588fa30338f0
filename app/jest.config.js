const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// These ship ES modules only, so Jest must compile them as Metro does.
const ES_MODULES = ['@noble', '@reduxjs', '@shopify', 'immer', 'react-redux'].join('|');

const [untransformed, ...alwaysUntransformed] = transformIgnorePatterns;

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  transformIgnorePatterns: [untransformed.replace('(?!(', `(?!(${ES_MODULES}|`), ...alwaysUntransformed],
  moduleNameMapper: {
    // The build for Node can reach the real server, which React Native's mocked network cannot.
    '^axios$': require.resolve('axios/dist/node/axios.cjs'),
  },
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
