module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  testMatch: ['<rootDir>/{src,dev}/**/*.test.{ts,tsx}', '<rootDir>/index.test.js'],
};
