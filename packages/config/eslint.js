import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const forbidImports = (files, regex, message) => ({
  files,
  ignores: ['**/*.test.*'],
  rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
});

export default typescript.config(
  {
    ignores: [
      'release',
      '**/dist',
      '**/dist-native',
      '**/.expo',
      '**/.cache',
      '**/.data',
      '**/expo-env.d.ts',
    ],
  },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['apps/mobile/**'],
    plugins: { 'react-hooks': reactHooks },
    languageOptions: { globals: { ...globals.browser, ...globals.jest } },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    // Metro, Babel and Jest load these as CommonJS.
    files: ['apps/mobile/**/*.js', 'apps/mobile/test/**', 'apps/mobile/**/*.test.*'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  forbidImports(['packages/**'], '^@latchway/(api|mobile)', 'Packages never import apps.'),
  forbidImports(['apps/api/src/infra/**'], '/modules/', 'Infra never imports modules.'),
  forbidImports(
    ['apps/api/src/modules/*/*.ts'],
    '^\\.\\./(?!\\.\\./).*(?<!\\.(service|module)\\.ts)$',
    'A module reaches another through its service.',
  ),
  forbidImports(
    ['apps/mobile/{components,lib}/**'],
    '^@/(features|app)/',
    'The kit and lib never import features or routes.',
  ),
  forbidImports(['apps/mobile/features/**'], '^@/app/', 'Features never import routes.'),
);
