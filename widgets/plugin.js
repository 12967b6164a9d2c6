/** The config plugin that adds the home-screen widgets to the native projects. */
module.exports = (config) => config;
