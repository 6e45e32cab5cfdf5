import { defineConfig } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import { configs as typescript } from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}'];
const phoneLibraries = ['react', 'react-native*', 'expo*'];

/** Imports run one way: mobile → core → protocol ← server, and none of them reaches the tooling. */
function boundary(workspace, forbiddenWorkspaces, forbiddenPackages = []) {
  const folders = [...forbiddenWorkspaces, 'dev', 'test', 'bench'].join('|');
  const patterns = [
    { regex: `^(@farhail/|(\\.\\./)+)(${folders})/|^@farhail/(${folders})$` },
    ...forbiddenPackages.map((name) => ({ group: [name] })),
  ];
  return {
    files: [`${workspace}/**/*.{ts,tsx}`],
    ignores: tests,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', '**/.data/', 'test-results/'] },
  expo,
  {
    files: ['{protocol,core,server}/src/**/*.ts', '{mobile,dev}/**/*.{ts,tsx}'],
    ignores: tests,
    extends: [typescript.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      // A zod schema and its type share a name.
      '@typescript-eslint/no-redeclare': 'off',
      // `async` turns a synchronous library's throw into the rejection that an interface promises.
      '@typescript-eslint/require-await': 'off',
      // Hooks and factories return plain closures, which are safe to destructure.
      '@typescript-eslint/unbound-method': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['**/*.config.js', '**/jest.setup.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['{protocol,core,mobile}/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'throwIfAborted'].map((property) => ({
          property,
          message: 'Browsers have this, but phones do not.',
        })),
      ],
    },
  },
  {
    files: ['{core,mobile}/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      // `no-unused-vars` then requires the handler to use its parameter.
      'no-restricted-syntax': [
        'error',
        ...[
          'CatchClause[param=null]',
          'CallExpression[callee.property.name="catch"] > :function[params.length=0]',
          'CallExpression[callee.property.name="then"] > :function:nth-child(2)[params.length=0]',
        ].map((selector) => ({
          selector,
          message:
            'Take the error as a parameter: handle expected types, and log or rethrow the rest.',
        })),
      ],
    },
  },
  boundary('protocol', ['core', 'mobile', 'server'], phoneLibraries),
  boundary('core', ['mobile', 'server'], phoneLibraries),
  boundary('mobile', ['server']),
  boundary('server', ['core', 'mobile']),
  prettier,
);
