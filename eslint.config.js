const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'bench/**'];

/** Each layer, and the layers of `src` that it may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  themes: ['domain'],
  database: ['domain'],
  services: ['domain', 'database'],
  stores: ['domain', 'database', 'services'],
  components: ['domain', 'themes', 'hooks', 'services'],
  hooks: ['domain', 'database', 'services', 'stores', 'components/ui'],
  features: ['domain', 'themes', 'database', 'services', 'stores', 'hooks', 'components'],
};

const featureNames = readdirSync('src/features');

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowedLayers],
  })),
  ...featureNames.map((name) => ({
    target: `./src/features/${name}`,
    from: './src/features',
    except: [name],
  })),
  { target: './src/components/ui', from: './src', except: ['components/ui', 'themes'] },
  { target: ['./index.ts', './app', './src'], from: ['./dev', './test'] },
];

module.exports = defineConfig([
  globalIgnores(['dev/dist', 'ios', 'android', '**/.expo', 'test-results']),
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@(dev|test)?/' },
    rules: {
      curly: ['error', 'multi-line'],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.{ts,tsx}'], extends: [typescriptEslint.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks toSorted. Sort a copy.' },
        { property: 'groupBy', message: 'Hermes lacks groupBy. Use groupByKey.' },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo*'] }] },
  },
]);
