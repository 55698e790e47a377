const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@notifee',
  '@react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
    transform: { ...transform, '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

// Each test file leaves its module graph in the worker's heap, so a worker is restarted when it grows.
module.exports = { projects: ['ios', 'android'].map(createProject), workerIdleMemoryLimit: '1GB' };
