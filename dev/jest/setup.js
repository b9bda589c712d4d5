// Library mocks for every test. The modules behind src/platform/native are in nativeModules.js.
require('react-native-gesture-handler/jestSetup');
require('react-native-gesture-handler/jest-setup/disableRootViewCheck');
require('@shopify/flash-list/jestSetup');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React Native defines WebSocket and Node 20 does not. This one never connects, so the app polls.
global.WebSocket = class {
  close() {}
};
