const { dirname, join } = require('node:path');

// Packages that ship only ES modules or Flow, and so need Babel.
const UNCOMPILED =
  '\\.pnpm|@?react-native|@?expo|@react-navigation|standard-navigation|@gorhom|color|eventsource-parser|@exodus';

function project(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [source, [babel, options]] = Object.entries(transform).find(
    ([, use]) => use[0] === 'babel-jest',
  );
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/{components,features,lib}/**/*.test.{ts,tsx}'],
    transform: {
      [source]: [babel, { ...options, plugins: [require.resolve('./test/metro-syntax.js')] }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    modulePathIgnorePatterns: ['<rootDir>/dist'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      '^axios$': join(dirname(require.resolve('axios/package.json')), 'dist/node/axios.cjs'),
    },
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: '<rootDir>/test/start-server.js',
  globalTeardown: '<rootDir>/test/stop-server.js',
  // With a cold cache, a file’s first test also pays for compiling every route.
  testTimeout: 360_000,
  maxWorkers: 2,
};
