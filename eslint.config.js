import { readdirSync } from 'node:fs';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}', 'server/test/**'];
const FRAMEWORK_PACKAGES = '^(react|react-native.*|mobx.*|expo.*)(/.*)?$';

/** `target` may not import from `from`. */
const IMPORT_BOUNDARIES = [
  {
    target: ['./index.ts', './src', './modules', './server/src'],
    from: ['./dev', './test', './bench'],
  },
  { target: ['./index.ts', './src', './modules'], from: './server' },
  { target: './server/src', from: './src', except: ['./wire'] },
  { target: './src/wire', from: './src', except: ['./wire'] },
  { target: ['./src/!(adapters)/**', './src/start.tsx'], from: ['./src/adapters', './modules'] },
  { target: './src/ports', from: './src', except: ['./ports'] },
  { target: './src/net', from: './src', except: ['./net', './ports', './text', './wire'] },
  {
    target: ['./src/db', './src/runs', './src/tools', './src/ui'],
    from: ['./src/app', './src/features', './src/stores'],
  },
  { target: ['./src/db', './src/runs', './src/ui'], from: './src/tools' },
  {
    target: ['./src/app', './src/features', './src/stores'],
    from: './src/tools',
    except: ['./registry.ts'],
  },
  { target: './src/stores', from: ['./src/app', './src/features'] },
];

// Guided checks are the only tools that may import other tools.
const GUIDED_CHECKS = ['health', 'wifi'];
const TOOL_BOUNDARIES = readdirSync(new URL('src/tools', import.meta.url), { withFileTypes: true })
  .filter((entry) => entry.isDirectory() && !GUIDED_CHECKS.includes(entry.name))
  .map(({ name }) => ({
    target: `./src/tools/${name}`,
    from: './src/tools',
    except: [`./${name}`],
  }));

export default defineConfig([
  globalIgnores([
    'android/',
    'ios/',
    'build/',
    '**/dist/',
    '**/.expo/',
    'test-results/',
    '**/migrations/',
    '**/*.generated.*',
  ]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // TypeScript checks these, much faster.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.strict.map((config) => config.rules)),
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...IMPORT_BOUNDARIES, ...TOOL_BOUNDARIES] },
      ],
    },
  },
  {
    files: ['src/{db,net,ports,runs,text,wire}/**/*.ts', 'src/tools/**/*.ts'],
    ignores: ['**/use-*.ts'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [{ regex: FRAMEWORK_PACKAGES, allowTypeImports: true }] },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**', 'modules/*/src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-nodejs-modules': [
        'error',
        { allow: ['buffer', 'buffer/', 'punycode/punycode.js'] },
      ],
      'no-console': 'error',
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  {
    files: ['**/*.cjs'],
    languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly' } },
  },
]);
