module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // Jest has no dynamic import.
    env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  };
};
