const LATER = require.resolve('./later.ts');

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest cannot run `import()` as it is. metro.config.js says why React Compiler is named here.
  plugins: [api.env('test') ? '@babel/plugin-transform-dynamic-import' : 'babel-plugin-react-compiler'],
  // Marks each module by an assignment, which is shorter in bytecode than a call.
  assumptions: { enumerableModuleMeta: true },
  // Metro does not inline a default import, so every screen would run as soon as the first was wanted.
  overrides: [
    { test: (file) => file === LATER, presets: [['babel-preset-expo', { lazyImports: () => true }]] },
  ],
});
