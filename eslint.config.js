import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

/** Imports run one way: dev → app, server → core. Source never imports from dev/ or test/. */
function restrictImports(forbiddenWorkspaces, paths = []) {
  const regex = `^(@kaurimi/|(\\.\\./)+)(${[...forbiddenWorkspaces, 'dev', 'test'].join('|')})(/|$)`;
  return [
    'error',
    { paths, patterns: [{ regex, message: 'Imports run one way: dev → app, server → core.' }] },
  ];
}

const USER_TEXT_PROPS =
  '/^(label|title|subtitle|overline|description|message|hint|note|placeholder|aria-label|accessibilityLabel|accessibilityHint)$/';

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'test-output']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.recommended.at(-1).rules,
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    rules: {
      // tsc, Metro and the test runners already resolve every import, and these rules parse all dependencies.
      'import/no-unresolved': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['core/src/**'], rules: { 'no-restricted-imports': restrictImports(['app', 'server']) } },
  {
    files: ['server/src/**'],
    rules: { 'no-restricted-imports': restrictImports(['app']) },
  },
  {
    files: ['server/src/**', 'core/src/**'],
    ignores: ['server/src/services/productionServices.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Use context.now: the entry point provides the clock.',
        },
      ],
    },
  },
  {
    files: ['app/src/**', 'app/index.ts'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': ['error', { mode: 'jsx-text-only' }],
      'no-restricted-imports': restrictImports(['server']),
    },
  },
  {
    files: ['app/src/**'],
    ignores: ['app/src/design/palette.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\(|hsla?\\()/]',
          message: 'Use a color from design/palette.',
        },
        {
          selector: `JSXAttribute[name.name=${USER_TEXT_PROPS}] > Literal[value=/\\S/]`,
          message: 'Pass user-visible text through t().',
        },
      ],
    },
  },
  {
    files: ['app/src/features/**'],
    rules: {
      'no-restricted-imports': restrictImports(
        ['server'],
        [
          {
            name: 'react-native',
            importNames: [
              'Text',
              'TextInput',
              'Pressable',
              'TouchableOpacity',
              'Button',
              'Switch',
              'Alert',
              'Modal',
            ],
            message: 'Use the shared components, which require a role and a label.',
          },
        ],
      ),
    },
  },
]);
