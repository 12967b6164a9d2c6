const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Each module runs when it is first used, so Home does not wait for the rest.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The web build inlines these settings into a cached module, which would otherwise keep the old values.
config.cacheVersion = [config.cacheVersion, process.env.API_URL, process.env.API_PORT].join('|');

module.exports = config;
