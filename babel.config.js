module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // With lazy imports in the app's source, each test file compiles and loads only the modules that it uses.
  overrides: api.env('test')
    ? [
        {
          test: ['./src', './dev'],
          exclude: /__tests__/,
          presets: [['babel-preset-expo', { lazyImports: () => true }]],
        },
      ]
    : [],
});
