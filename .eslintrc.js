const PHONE_ONLY_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@kingstinct/react-native-healthkit',
  '@notifee/react-native',
  '@op-engineering/op-sqlite',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'expo-application',
  'expo-background-task',
  'expo-task-manager',
  'react-native-android-widget',
  'react-native-blob-util',
  'react-native-health-connect',
  'react-native-linear-gradient',
  'react-native-localize',
  'react-native-maps',
  'react-native-permissions',
  'react-native-share',
  'react-native-tts',
  'react-native-watch-connectivity',
  'react-native-webview',
];

const developmentCode = {
  group: ['**/dev/**', '**/test/**', '**/bench/**'],
  message: 'Shipped code must not import dev/, test/ or bench/.',
};
const serverCode = {
  group: ['**/functions/src/**'],
  message: 'The app shares code with the functions through common/ only.',
};
const phoneOnlyCode = {
  group: [...PHONE_ONLY_LIBRARIES, '**/native/**'],
  message: 'Use the services object; only src/native imports phone-only code.',
};
const impureCode = {
  group: [
    'react',
    'react-*',
    '**/api/**',
    '**/components/**',
    '**/db/**',
    '**/screens/**',
    '**/services/**',
    '**/store/**',
  ],
  allowTypeImports: true,
  message: 'src/lib and common/ are pure: no React and no I/O.',
};
const healthCode = {
  group: ['**/db/**', '**/models/**', '**/lib/**', '**/store/**'],
  message: 'Health data must not reach src/api; take types from common/.',
};
const appCode = {
  group: ['**/src/**'],
  message: 'common/ and the functions must not import the app.',
};

const barrelImports = [
  {
    name: 'lodash',
    allowTypeImports: true,
    message: "Import 'lodash/<function>'.",
  },
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: "Import 'lucide-react-native/icons/<icon>'.",
  },
];

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: ['*.test.*'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {paths: barrelImports, patterns: [developmentCode, ...patterns]},
      ],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  env: {es2022: true},
  ignorePatterns: [
    'android/',
    'ios/',
    'build/',
    'dev/public/vendor/',
    '*.generated.*',
    '!.eslintrc.js',
    '!.prettierrc.js',
  ],
  rules: {
    'no-void': ['error', {allowAsStatement: true}],
    'no-bitwise': 'off',
    // Theme colours and measured sizes are run-time values.
    'react-native/no-inline-styles': 'off',
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['*.test.*'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
      },
    },
    {
      files: ['src/**', 'common/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector:
              'MemberExpression[property.name=/^(toSorted|toReversed|toSpliced|PluralRules)$/], MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"], Identifier[name="WebAssembly"]',
            message: 'Hermes does not implement this.',
          },
          {
            selector:
              'BinaryExpression[left.property.name="OS"][right.value="web"]',
            message: 'The app does not branch on the preview.',
          },
        ],
      },
    },
    restrictImports(['src/**'], [serverCode, phoneOnlyCode]),
    restrictImports(['src/native/**', 'index.js'], [serverCode]),
    restrictImports(['src/lib/**'], [serverCode, phoneOnlyCode, impureCode]),
    restrictImports(['src/api/**'], [serverCode, phoneOnlyCode, healthCode]),
    restrictImports(['common/**'], [appCode, phoneOnlyCode, impureCode]),
    restrictImports(['functions/**'], [appCode]),
    {
      files: [
        'functions/**',
        'dev/**',
        'bench/**',
        'scripts/**',
        'test/**',
        '*.test.*',
      ],
      env: {node: true},
    },
    {files: ['test/**', '*.test.*'], env: {jest: true}},
    {
      files: ['dev/**', 'test/e2e/**', 'test/data/**', 'pages/**'],
      env: {browser: true},
    },
  ],
};
