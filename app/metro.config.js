const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web build carries its own QR decoder.
config.resolver.assetExts.push('wasm');

module.exports = config;
