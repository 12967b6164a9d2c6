const { withXcodeProject } = require('expo/config-plugins');

/** Hermes keeps its debugging tables in the bytecode unless it is asked for a source map. Android always asks. */
module.exports = (config) =>
  withXcodeProject(config, (xcode) => {
    xcode.modResults.addBuildProperty('SOURCEMAP_FILE', '"$(DERIVED_FILE_DIR)/main.jsbundle.map"', 'Release');
    return xcode;
  });
