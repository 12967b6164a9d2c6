const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// These run for each line of a statement, where looking a module up at every call takes a tenth of the time.
const PER_LINE = [
  ...['accountReading', 'amounts', 'direction', 'fileLine', 'labels', 'settled'].map(
    (name) => `statements/read/${name}`,
  ),
  'statements/prepare',
  ...['billMatch', 'candidates', 'pairUp', 'payees', 'planMatches', 'preview', 'sameMoney'].map(
    (name) => `bank/${name}`,
  ),
];
const blockList = Object.fromEntries(
  PER_LINE.map((name) => [require.resolve(`./core/features/${name}.ts`), true]),
);

// React Native's own defaults. Each module runs when it is first used, so Home does not wait for the rest.
// Expo's import support makes a function of every export, which is 0.4 MB of bytecode. Its `reactCompiler`
// setting would turn that support on again, so babel.config.js runs the compiler.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: { blockList } },
});

// The web build inlines these settings into a cached module, which would otherwise keep the old values.
config.cacheVersion = [
  config.cacheVersion,
  process.env.API_URL,
  process.env.API_PORT,
  process.env.EXPO_PUBLIC_STAND_INS,
].join('|');

// Xcode and Gradle bundle the app through these commands. Without an address, it would call the phone itself.
const isBuildingApp = /^(export:embed|run)/.test(process.argv[2] ?? '');
const hasSecureApi = /^https:\/\/[^\s/]+(\/\S*)?$/.test(process.env.API_URL ?? '');

if (isBuildingApp && !hasSecureApi) {
  config.resolver.resolveRequest = (context, name, platform) => {
    if (context.dev) return context.resolveRequest(context, name, platform);
    throw new Error('A release build needs its server: set API_URL to an https:// address.');
  };
}

module.exports = config;
