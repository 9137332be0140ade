import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}'];

const message = 'Hermes lacks this on one or both platforms.';
const notOnHermes = [
  ...['toSorted', 'formatToParts'].map(property => ({property, message})),
  ...[
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'Segmenter',
    'DisplayNames',
  ].map(property => ({object: 'Intl', property, message})),
  {
    property: 'localeCompare',
    message: 'Hermes builds a collator on each call. Reuse an Intl.Collator.',
  },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/build', 'android', 'ios', 'vendor']),
  js.configs.recommended,
  {files: ['**/*.{js,cjs,mjs}'], languageOptions: {globals: globals.node}},
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.strict],
    plugins: {'react-hooks': reactHooks},
    rules: {
      eqeqeq: 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['App.tsx', '{src,core/src}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'Buffer', 'process', 'crypto'].map(name => ({
          name,
          message,
        })),
        {name: '__DEV__', message: 'Hand stand-ins in from dev/ instead.'},
      ],
      'no-restricted-properties': ['error', ...notOnHermes],
      'no-restricted-syntax': [
        'error',
        {selector: 'Property[key.name=/^(signDisplay|notation)$/]', message},
      ],
    },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
);
