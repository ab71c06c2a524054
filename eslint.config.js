import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import { configs as sonarjsConfigs } from 'eslint-plugin-sonarjs';
import unicorn from 'eslint-plugin-unicorn';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const HERMES_MISSING_METHODS = ['toSorted', 'groupBy'];

export default defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/expo-env.d.ts',
    'android/',
    'build/',
    'coverage/',
    'ios/',
    'playwright-report/',
    'server/',
    'src/services/api/schema.ts',
    'test-results/',
  ]),
  expoConfig,
  unicorn.configs.recommended,
  sonarjsConfigs.recommended,
  {
    rules: {
      'no-nested-ternary': 'error',
      // React and the API use null, and props, ref and params are React's own terms.
      'unicorn/no-null': 'off',
      'unicorn/prevent-abbreviations': 'off',
      // TypeScript checks callback signatures and imports.
      'unicorn/no-array-callback-reference': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // React Compiler's lint rules already reject mutated props.
      'sonarjs/prefer-read-only-props': 'off',
      // Duplicate of @typescript-eslint/no-deprecated.
      'sonarjs/deprecation': 'off',
    },
  },
  { files: ['**/*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptConfigs.strictTypeChecked, typescriptConfigs.stylisticTypeChecked],
    languageOptions: {
      parserOptions: { project: 'tsconfig.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['index.tsx', 'src/**'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '(^@?|/)(dev|test|e2e)/',
              message: 'Production code must not import development code.',
            },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_METHODS.map((property) => ({
          property,
          message: 'Hermes may not implement this method.',
        })),
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/constants/**', '**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: String.raw`Literal[value=/^(#[\da-f]{3,8}$|rgba?\()/i]`,
          message: 'Define colors in src/constants.',
        },
        {
          selector: 'BinaryExpression[right.value="web"]',
          message: 'Inject browser behavior through PlatformAdapters.',
        },
      ],
    },
  },
  prettierConfig,
]);
