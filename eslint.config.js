import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const app = (...folders) => folders.map((folder) => `./apps/mobile/src/${folder}`);

/** Imports point one way: dev → apps → core, and navigation → features → components, services → theme, lib. */
const LAYERS = [
  { target: './packages', from: ['./apps', './dev'] },
  { target: './apps', from: ['./dev', './e2e', './bench'] },
  { target: './apps/mobile', from: './apps/server' },
  { target: './apps/server', from: './apps/mobile' },
  { target: app('features'), from: app('navigation') },
  { target: app('components', 'services'), from: app('navigation', 'features') },
  { target: app('theme', 'lib'), from: app('navigation', 'features', 'components', 'services') },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', '**/test-results']),
  expo,
  {
    settings: { react: { version: '19.2' }, 'import/ignore': ['node_modules'] },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.strict] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: LAYERS }],
    },
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: ['apps/mobile/src/theme/**', ...TESTS],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Colours live in src/theme.' },
      ],
    },
  },
  {
    files: ['packages/core/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'core is handed the time.' },
        { object: 'Math', property: 'random', message: 'core is handed a seed.' },
      ],
    },
  },
);
