const testsIn = folders => [
  `<rootDir>/__tests__/{${folders}}/**/*.test.{ts,tsx}`,
];

// These ship as ES modules or untranspiled source.
const UNTRANSPILED = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'lucide-react-native',
  'nanoevents',
  'standard-navigation',
  'uuid',
];

const common = {
  modulePathIgnorePatterns: ['<rootDir>/build'],
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED.join('|')})/)`],
};

module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      ...common,
      displayName: 'unit',
      testMatch: testsIn('dev,pairing,storage,stores,transfer,utils'),
      restoreMocks: true,
    },
    {
      ...common,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: testsIn('native,screens'),
      resolver: 'react-native-reanimated/jest/resolver',
      transform: {'\\.mjs$': 'babel-jest'},
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpReactNative.ts'],
      clearMocks: true,
    },
    {
      ...common,
      displayName: 'emulated',
      testMatch: testsIn('acceptance,backend,functions,rules'),
      setupFiles: ['<rootDir>/__tests__/support/requireEmulators.ts'],
      restoreMocks: true,
    },
  ],
};
