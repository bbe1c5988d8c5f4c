import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const DEV_IMPORTS = {
  regex: '(^|/)(dev|test|bench)/|^@anouta/dev-app',
  message: 'Product code must not import from dev/, test/ or bench/.',
};

/** Forbids `files` to import dev code, or any module path that matches one of `regexes`. */
function restrictImports(files, regexes, message) {
  const patterns = [DEV_IMPORTS, ...regexes.map((regex) => ({ regex, message }))];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const NODE_IMPORTS = '^node:|^@anouta/(server|melody)';
const MOBILE_DIRECTION = 'Imports run view → screen hook → store → service → core.';
const SERVER_DIRECTION = 'Imports run route → rule → query.';

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', '**/android/', '**/ios/']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    // Metro, Babel and Tailwind load their configuration as CommonJS.
    files: ['{packages/mobile,dev/app}/*.config.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{packages/mobile,dev/app}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  restrictImports(
    ['packages/core/**'],
    ['^node:|^react|^@anouta/'],
    'Core runs on both the phone and the server.',
  ),
  restrictImports(
    ['packages/melody/**'],
    ['^@anouta/(server|mobile)|^(fastify|kysely|pg)$'],
    'The recogniser has no HTTP and no database.',
  ),
  restrictImports(['packages/server/**'], ['^@anouta/mobile'], SERVER_DIRECTION),
  restrictImports(
    ['packages/server/src/*/**'],
    ['^@anouta/mobile', '[/-]routes$'],
    SERVER_DIRECTION,
  ),
  restrictImports(
    ['packages/server/src/**/*queries.ts'],
    ['^@anouta/mobile', '[/-](routes|rules)$', '^fastify'],
    SERVER_DIRECTION,
  ),
  restrictImports(['packages/mobile/**/*.{ts,tsx}'], [NODE_IMPORTS], MOBILE_DIRECTION),
  restrictImports(
    ['packages/mobile/src/{components,hooks}/**'],
    [NODE_IMPORTS, '/screens/'],
    MOBILE_DIRECTION,
  ),
  restrictImports(
    ['packages/mobile/src/stores/**'],
    [NODE_IMPORTS, '\\./(screens|components|hooks|navigation)/'],
    MOBILE_DIRECTION,
  ),
  restrictImports(
    ['packages/mobile/src/services/**'],
    [NODE_IMPORTS, '\\./(screens|components|hooks|navigation|stores)/'],
    MOBILE_DIRECTION,
  ),
);
