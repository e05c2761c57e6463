const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { BUILD_SETTINGS } = require('./build-settings');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['../node_modules', '../packages'].map(folder =>
    path.resolve(__dirname, folder),
  ),
  // Otherwise a cached file would carry the previous build's address.
  cacheVersion: JSON.stringify(BUILD_SETTINGS.map(name => process.env[name])),
});
