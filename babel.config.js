module.exports = (api) => {
  api.cache(true);
  // zustand's middleware reads import.meta, which a classic web script cannot.
  const presets = [['babel-preset-expo', { unstable_transformImportMeta: true }]];
  // Jest cannot run `import()` as it is.
  return { presets, env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } } };
};
