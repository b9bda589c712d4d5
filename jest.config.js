// Packages that publish only ES modules or untranspiled source, which Babel must transform.
const transformedPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'exifreader',
  'immer',
  'kdbush',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
  'supercluster',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  testMatch: ['<rootDir>/{src,dev}/**/*.test.{ts,tsx}', '<rootDir>/index.test.js'],
  setupFiles: ['<rootDir>/dev/jest/setup.js'],
  // The first render of a screen loads its modules, which takes seconds on a cold cache.
  testTimeout: 60_000,
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${transformedPackages.join('|')})/)`],
  modulePathIgnorePatterns: ['<rootDir>/(\\.data|artifacts)/'],
};
