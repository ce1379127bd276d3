import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

import { hermesLint } from './scripts/hermesLint.mjs';

const deviceLibraries = {
  group: [
    'react-native-vision-camera*',
    'react-native-image-picker',
    'react-native-haptic-feedback',
    'react-native-html-to-pdf',
    'react-native-share',
    '@react-native-ml-kit/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@dr.pogodin/*',
  ],
  message: 'Device libraries belong in phone/, behind a service.',
};
const featureInternals = {
  group: ['@app/features/*/*', '../../*'],
  message: 'Reach another feature through its index.ts.',
};
const anyFeature = {
  group: ['@app/features/*', '**/features/*'],
  message: 'Shared code may not depend on a feature.',
};
const forbidImports = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig(
  globalIgnores(['android', 'ios', 'dist', 'coverage', 'test-results']),
  js.configs.recommended,
  typescript.configs.strict,
  hermesLint,
  {
    plugins: { 'import-x': importX, 'import-sort': importSort },
    languageOptions: { globals: globals.node },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'import-sort/imports': [
        'error',
        {
          groups: [
            ['^\\u0000'],
            ['^node:', '^react$', '^react-native$', '^@?\\w'],
            ['^@domain/', '^@app/'],
            ['^\\.'],
          ],
        },
      ],
      'import-x/no-duplicates': ['error', { 'prefer-inline': true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: 'domain', from: 'app' },
            { target: ['domain', 'app', 'dev'], from: 'phone' },
            {
              target: ['domain', 'app', 'phone', 'index.js'],
              from: ['dev', 'test', 'bench', 'scripts'],
            },
          ],
        },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{app,domain,phone,dev,bench}/**/*.{ts,tsx}'],
    extends: [
      typescript.configs.recommendedTypeCheckedOnly,
      reactHooks.configs.flat.recommended,
    ],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports' },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  forbidImports(['domain/**'], {
    group: ['react*', '@react*', '@reduxjs/*'],
    message: 'The rules know nothing of screens or storage.',
  }),
  forbidImports(['app/**'], deviceLibraries, featureInternals),
  forbidImports(
    ['app/{components,hooks,services,storage,store,theme}/**'],
    deviceLibraries,
    anyFeature,
  ),
  {
    files: ['*.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
