// Makes the iOS release build write a source map, as the Android one does. Without a map, Hermes keeps the debug
// information in the bundle, which is then a fifth larger.
const { withXcodeProject } = require('expo/config-plugins');

module.exports = function withIosSourceMap(config) {
  return withXcodeProject(config, (modConfig) => {
    // Xcode passes build settings to react-native-xcode.sh as environment variables.
    modConfig.modResults.addBuildProperty('SOURCEMAP_FILE', '"$(SRCROOT)/main.jsbundle.map"', 'Release');
    return modConfig;
  });
};
