const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const productionConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;
config.cacheVersion = productionConfig.cacheVersion;
// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
