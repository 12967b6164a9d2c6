const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Each module runs when it is first used, so Home does not wait for the rest.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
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
