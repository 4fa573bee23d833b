module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // A library's modules load on first use, so Jest neither compiles nor runs the unused ones.
      test: /node_modules/,
      presets: [['babel-preset-expo', { lazyImports: () => true }]],
    },
  ],
};
