const fromFolder = name => [`**/${name}`];

const noDev = {
  group: fromFolder('dev'),
  message: 'The release must work with dev/ deleted.',
};
const noFirebase = {
  group: ['firebase', 'firebase/*'],
  message: 'Only src/backend/ talks to Firebase.',
};
const noAdapters = {
  group: [
    ...fromFolder('native'),
    ...fromFolder('backend'),
    '!@react-navigation/native',
  ],
  message: 'Only an entry point wires adapters in. Use `services`.',
};
const noDeviceLibraries = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@react-native-*/*',
    '@sayem314/react-native-keep-awake',
    'react-native-device-info',
    'react-native-image-picker',
    'react-native-quick-*',
    'react-native-share',
    'react-native-vision-camera*',
    'react-native-webrtc',
    'react-native-zeroconf',
  ],
  message: 'Put the library behind an adapter in src/native/.',
};
const noReact = {
  group: ['react', 'react-*', '@react-navigation/*'],
  message: 'This folder is plain TypeScript.',
};
const noScreens = {
  group: [...fromFolder('screens'), ...fromFolder('components')],
  message: 'Imports run one way: screens, stores, pairing and transfer.',
};
const noStores = {...noScreens, group: fromFolder('stores')};

const restrictImports = (files, patterns) => ({
  files,
  rules: {'no-restricted-imports': ['error', {patterns}]},
});
const appRules = [noDev, noFirebase, noAdapters, noDeviceLibraries];

// Node has all of these, so a test would pass and the phone would crash.
const notOnHermes = 'Missing or incomplete in React Native.';
const missingGlobals = [
  'Buffer',
  'TextDecoder',
  'URL',
  'URLSearchParams',
  'crypto',
  'document',
  'localStorage',
  'navigator',
  'structuredClone',
  'window',
];
const missingProperties = [
  {object: 'AbortSignal', property: 'any'},
  {object: 'AbortSignal', property: 'timeout'},
  {object: 'Array', property: 'fromAsync'},
  {object: 'Intl', property: 'PluralRules'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  {object: 'Intl', property: 'Segmenter'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Uint8Array', property: 'fromBase64'},
  {property: 'throwIfAborted'},
  {property: 'toBase64'},
  {property: 'toSorted'},
];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'coverage/', 'functions/lib/', 'ios/', 'vendor/'],
  overrides: [
    restrictImports(['index.js', 'App.tsx'], [noDev, noFirebase]),
    restrictImports(['src/**'], appRules),
    restrictImports(
      ['src/services/**'],
      [
        noDev,
        noFirebase,
        noDeviceLibraries,
        {group: ['../*'], message: 'The interfaces depend on nothing.'},
      ],
    ),
    restrictImports(['src/stores/**'], [...appRules, noScreens]),
    restrictImports(
      ['src/{pairing,transfer,storage,utils}/**'],
      [...appRules, noScreens, noStores, noReact],
    ),
    restrictImports(
      ['src/native/**'],
      [noDev, noFirebase, noScreens, noStores],
    ),
    restrictImports(
      ['src/backend/**'],
      [noDev, noDeviceLibraries, noScreens, noStores, noReact],
    ),
    {
      files: ['App.tsx', 'src/**', 'dev/phone/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        'no-restricted-globals': [
          'error',
          ...missingGlobals.map(name => ({name, message: notOnHermes})),
          {name: '__DEV__', message: 'Hand it in from a dev entry point.'},
        ],
        'no-restricted-properties': [
          'error',
          ...missingProperties.map(rule => ({...rule, message: notOnHermes})),
        ],
      },
    },
    {files: ['*.mts'], parser: '@typescript-eslint/parser'},
    {
      files: ['*.mjs'],
      env: {node: true, es2022: true},
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
  ],
};
