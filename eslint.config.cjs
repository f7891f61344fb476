const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const METHODS_ABSENT_FROM_HERMES = ['toSorted', 'toReversed', 'toSpliced', 'groupBy', 'fromAsync', 'withResolvers'];

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'dist', 'dev/dist', '**/.expo', 'test-results', '**/expo-env.d.ts']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      // tsc and dependency-cruiser check imports, in a fraction of the time.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['test/**/*.{ts,tsx}', '*.config.{ts,mts}'], extends: [typescriptEslint.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', '*.config.ts'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', '__DEV__'],
      'no-restricted-properties': [
        'error',
        ...METHODS_ABSENT_FROM_HERMES.map((property) => ({ property, message: 'Hermes does not implement it.' })),
      ],
    },
  },
  {
    files: ['src/{core,storage,services}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: [
            'CallExpression[callee.name=/^set(Timeout|Interval|Immediate)$/]',
            'MemberExpression[object.name=/^(Date|performance)$/][property.name="now"]',
            'MemberExpression[object.name="Math"][property.name="random"]',
            'NewExpression[callee.name="Date"][arguments.length=0]',
          ].join(', '),
          message: 'The core is deterministic: take time and timers from the Clock port.',
        },
      ],
    },
  },
]);
