const path = require('node:path');

const SOURCE_PATTERN = '\\.[jt]sx?$';

/** Packages that ship Flow, TypeScript, worklets or native component specs. */
const BABEL_PACKAGE_PREFIXES = ['@?react-native', '@?expo'];

/** Packages that ship standard JavaScript. Babel is most of a cold run, so they skip it. */
const ESBUILD_PACKAGE_PREFIXES = [
  ...['expo-router/build', 'standard-navigation', '@shopify/flash-list', 'lucide-react-native'],
  ...['mobx', 'd3-', 'internmap', 'nanoid', 'p-limit', 'yocto-queue', '@noble', '@peculiar'],
  ...['asn1js', 'pvtsutils', 'pvutils', '@dnsquery', '@leichtgewicht', 'utf8-codec'],
];

function createProject(platform) {
  // Jest accepts these two options only at the top level.
  const { watchPlugins, passWithNoTests, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = preset.transform[SOURCE_PATTERN];
  // Metro implements import() and require.context, and Jest does not.
  const plugins = [
    '@babel/plugin-transform-dynamic-import',
    path.join(__dirname, 'support/babel-plugin-require-context.cjs'),
  ];
  const transformer = [babelJest, { ...babelOptions, plugins }];
  const esbuildPattern = `/node_modules/(${ESBUILD_PACKAGE_PREFIXES.join('|')}).*\\.m?js$`;
  return {
    ...preset,
    rootDir: path.join(__dirname, '../..'),
    roots: ['<rootDir>/test/phone'],
    testMatch: ['**/*.test.ts?(x)'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: {
      // The first pattern that matches applies.
      [esbuildPattern]: [path.join(__dirname, 'support/esbuild-transformer.cjs'), { platform }],
      ...preset.transform,
      [SOURCE_PATTERN]: transformer,
      '\\.mjs$': transformer,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${[...BABEL_PACKAGE_PREFIXES, ...ESBUILD_PACKAGE_PREFIXES].join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      'react-native-unistyles/mocks',
      '<rootDir>/src/ui/theme.ts',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // One for each platform, also on two cores.
  maxWorkers: 2,
  // The first test of a run also transforms the whole app.
  testTimeout: 180_000,
};
