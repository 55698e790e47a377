import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import i18next from 'eslint-plugin-i18next';
import reactHooks from 'eslint-plugin-react-hooks';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const NATIVE_ONLY_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'expo-clipboard',
  'expo-localization',
  'react-native-device-info',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-mmkv',
  'react-native-share',
  'react-native-signature-canvas',
  'react-native-webview',
];

const IMPORT_RESTRICTIONS = {
  paths: [
    {
      name: 'lucide-react-native',
      allowTypeImports: true,
      message: 'The barrel adds 2 MB. Import lucide-react-native/icons/<name>.',
    },
    { name: 'react-native', importNames: ['Alert'], message: 'Use confirm or showToast from useOverlays.' },
    ...NATIVE_ONLY_PACKAGES.map((name) => ({ name, message: 'Use DeviceServices.' })),
  ],
  patterns: [{ regex: '^@dev/|/dev/', message: 'Release code must not import development tooling.' }],
};

const FEATURE_BOUNDARY = {
  regex: '^@/features/[^/]+/|^@/app/|^\\.\\./\\.\\./',
  message: 'Import another feature only through its index: @/features/<name>.',
};

const MISSING_IN_HERMES = [
  ...['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter', 'supportedValuesOf'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  ...['formatRange', 'formatToParts', 'toSorted'].map((property) => ({ property })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it on every platform.' }));

const USER_TEXT_ATTRIBUTES = [
  'accessibilityHint',
  'accessibilityLabel',
  'aria-label',
  'help',
  'label',
  'message',
  'placeholder',
  'subtitle',
  'title',
];

export default defineConfig(
  globalIgnores(['android', 'ios', 'dist', 'screenshots', 'server/.venv', 'server/var', 'src/api/generated.ts']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      eqeqeq: 'error',
      'simple-import-sort/imports': 'error',
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['e2e/**', 'server/**/*.js'],
    languageOptions: { globals: globals.browser },
    rules: { 'no-empty-pattern': 'off' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'react-hooks': reactHooks, i18next },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'i18next/no-literal-string': ['error', { mode: 'jsx-text-only' }],
      'no-console': 'error',
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': [
        'error',
        {
          selector: `JSXAttribute[name.name=/^(${USER_TEXT_ATTRIBUTES.join('|')})$/] > Literal[value=/./]`,
          message: 'User text must come from the catalogue.',
        },
        {
          selector: 'JSXElement[openingElement.name.name!="Text"] > JSXExpressionContainer > Literal[value=" "]',
          message: 'A native view cannot draw a text node.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/device/native/**'],
    rules: { 'no-restricted-imports': ['error', IMPORT_RESTRICTIONS] },
  },
  {
    files: ['src/features/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { ...IMPORT_RESTRICTIONS, patterns: [...IMPORT_RESTRICTIONS.patterns, FEATURE_BOUNDARY] },
      ],
    },
  },
);
