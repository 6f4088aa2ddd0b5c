// Adds the SQLite WebAssembly binary to the assets and watches the app's directories, which are outside dev/.
const os = require('node:os');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;
config.watchFolders = [path.dirname(__dirname)];
// The default leaves one core idle, which is half of a two-core machine.
config.maxWorkers = os.availableParallelism();

module.exports = config;
