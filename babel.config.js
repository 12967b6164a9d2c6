const LATER = require.resolve('./later.ts');

// React Compiler makes a component about a third larger, which does not pay on screens that seldom draw again.
const NOT_COMPILED =
  /node_modules|components.(account|bank|family|legal|onboarding|plans|reminders|roth|signIn|widgets)\W/;
const COMPILER = ['babel-plugin-react-compiler', { sources: (file) => !NOT_COMPILED.test(file) }];

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest cannot run `import()` as it is. metro.config.js says why React Compiler is named here.
  plugins: [api.env('test') ? '@babel/plugin-transform-dynamic-import' : COMPILER],
  // Shorter bytecode: a module is marked by an assignment, and its exports are not first set to undefined.
  assumptions: { enumerableModuleMeta: true, noIncompleteNsImportDetection: true },
  // Metro does not inline a default import, so every screen would run as soon as the first was wanted.
  overrides: [
    { test: (file) => file === LATER, presets: [['babel-preset-expo', { lazyImports: () => true }]] },
  ],
});
