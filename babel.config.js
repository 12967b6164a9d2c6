module.exports = (api) => {
  api.cache(true);
  const presets = ['babel-preset-expo'];
  // Jest cannot run `import()` as it is.
  return { presets, env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } } };
};
