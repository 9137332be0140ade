// Only these ship code that Node cannot run as it is. Each name here slows a
// cold start, because Babel then reads the whole package.
const NEED_BABEL = [
  '@exodus/bytes',
  '@react-native',
  '@react-native-community',
  '@react-native-documents',
  '@react-native-vector-icons',
  '@react-native-google-signin',
  '@react-native-async-storage',
  '@react-navigation',
  '@shopify/flash-list',
  'country-to-currency',
  'gifted-charts-core',
  'react-native',
  'react-native-calendars',
  'react-native-css-interop',
  'react-native-gesture-handler',
  'react-native-gesture-image-viewer',
  'react-native-gifted-charts',
  'react-native-keyboard-controller/jest',
  'react-native-reanimated',
  'react-native-safe-area-context/jest',
  'react-native-swipe-gestures',
  'react-native-worklets',
  'saxen',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev/phone'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/dev/phone/harness/nativeViews.ts',
  ],
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!(${NEED_BABEL.join('|')})/)`],
  // Each file loads the whole app, and a worker keeps some of it.
  workerIdleMemoryLimit: '1GB',
  testTimeout: 180_000,
};
