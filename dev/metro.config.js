const path = require('node:path');

const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.sourceExts.push('sql');
// expo-sqlite loads SQLite as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');
// The web build inlines the app config, and Metro's cache key does not include it.
config.cacheVersion = JSON.stringify(getConfig(__dirname).exp.extra);

module.exports = config;
