const BABEL_PATTERN = '\\.[jt]sx?$';

function createProject(platform, testMatch) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, { caller }] = preset.transform[BABEL_PATTERN];
  return {
    ...preset,
    testMatch,
    roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
    // Tests run the code as the app does: through React Compiler.
    transform: {
      ...preset.transform,
      [BABEL_PATTERN]: [transformer, { caller: { ...caller, supportsReactCompiler: true } }],
    },
    // Jest has no XMLHttpRequest, so axios uses its Node transport.
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^axios$': require.resolve('axios'),
      // Jest 29 does not resolve this package's wildcard exports.
      '^chrono-node/en$': require.resolve('chrono-node/en'),
    },
    testEnvironment: '<rootDir>/test/environment.js',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  projects: [
    createProject('ios', ['**/*.test.ts?(x)', '**/*.test.ios.ts?(x)']),
    createProject('android', [
      '**/test/acceptance/*.test.tsx',
      '**/src/device/**/*.test.ts?(x)',
      '**/*.test.android.ts?(x)',
    ]),
  ],
  maxWorkers: '100%',
  // The first test of a run also waits for Babel to transform React Native.
  testTimeout: 120_000,
};
