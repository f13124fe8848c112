// Packages that publish only ES modules, or untranspiled React Native source.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@notifee',
  '@kingstinct',
  '@op-engineering',
  '@dr.pogodin',
  'expo',
  '@expo',
  'nativewind',
  'lucide-react-native',
  'standard-navigation',
  '@reduxjs',
  'react-redux',
  'immer',
  'firebase/',
  '@firebase/(app|functions|util|component|logger)/',
  'd3-',
  'internmap',
  'marked',
  'txml',
  'suncalc',
  'cheap-ruler',
  'flatbush',
  'flatqueue',
  'mediabunny',
  'osm-pbf-parser-node',
  'pbf',
  'fast-png',
  'iobuffer',
  'geojson-vt',
  '@maplibre',
  '@mapbox',
  'jose',
  '@exodus',
  '@streamparser',
  'encoding-sniffer',
];
const transformIgnorePatterns = [
  `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
];

// Tests that render, or that mock a phone-only library, run once for each phone.
const PHONE_TESTS = ['**/*.test.tsx', '**/src/native/**/*.test.ts'];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: PHONE_TESTS,
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '\\.css$': '<rootDir>/test/setup/emptyModule.js',
    },
    setupFilesAfterEnv: ['<rootDir>/test/setup/phone.js'],
    transform: {'\\.mjs$': 'babel-jest'},
    transformIgnorePatterns,
  };
}

function createNodeProject(displayName, roots, overrides) {
  return {
    displayName,
    roots: roots.map(root => `<rootDir>/${root}`),
    testEnvironment: 'node',
    testMatch: ['**/*.test.ts'],
    transform: {
      '\\.(tsx?|m?js)$': '<rootDir>/test/setup/esbuildTransformer.js',
    },
    transformIgnorePatterns,
    modulePathIgnorePatterns: ['<rootDir>/dev/.cache'],
    ...overrides,
  };
}

const withServers = {
  setupFilesAfterEnv: ['<rootDir>/test/setup/withServers.js'],
};

module.exports = {
  // With an empty transform cache, a test that renders the app first compiles it.
  testTimeout: 240_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1.5GB',
  // A store lives as long as the app, so its cache and expiry timers outlive each test.
  forceExit: true,
  projects: [
    createNodeProject(
      'logic',
      ['src', 'common', 'functions/src', 'pages', 'dev', 'test'],
      {
        testPathIgnorePatterns: [
          '<rootDir>/src/native/',
          '<rootDir>/test/(data|e2e|emulator)/',
        ],
      },
    ),
    createPhoneProject('ios'),
    createPhoneProject('android'),
    createNodeProject('emulator', ['test/emulator'], withServers),
    createNodeProject('e2e', ['test/e2e'], withServers),
    createNodeProject('data', ['test/data'], withServers),
  ],
};
