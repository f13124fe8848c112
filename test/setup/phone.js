require('react-native-gesture-handler/jestSetup');
require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Expo installs a UTF-8-only TextDecoder, which @exodus/bytes takes for Node's own wherever Buffer exists.
global.TextDecoder = require('node:util').TextDecoder;

require('@testing-library/react-native').configure({asyncUtilTimeout: 20_000});

// The store updates from background syncs and timers, which no `act` call can enclose.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
