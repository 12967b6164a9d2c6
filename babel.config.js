module.exports = (api) => {
  api.cache(true);
  // zustand's middleware reads import.meta, which a classic web script cannot.
  return { presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]] };
};
