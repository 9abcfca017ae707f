const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('pmtiles', 'wasm');
// The address is inlined into the transformed files, which Metro's cache key does not cover.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL;

module.exports = config;
