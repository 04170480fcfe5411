const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The preview is its own Expo project. The app's source and packages are one directory up.
config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts.push('wasm');

module.exports = config;
