const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const defaults = getDefaultConfig(__dirname);

/** Card data and build output hold thousands of files that Metro need not crawl or watch. */
const unwatched = ['.cache', 'card-data', 'data', 'dist', 'test-results'].map(
  folder => new RegExp(`^${path.join(__dirname, folder, path.sep).replace(/\W/g, '\\$&')}`),
);

module.exports = mergeConfig(defaults, {
  resolver: {blockList: [defaults.resolver.blockList, ...unwatched].flat()},
});
