const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The server's virtual environment and the build output hold thousands of files that Metro need not watch.
const escapeRegExp = (text) => text.replace(/[^\w]/g, '\\$&');
const ignoredDirectories = ['server', 'dist', 'screenshots'].map((name) => path.join(__dirname, name, path.sep));
config.resolver.blockList = ignoredDirectories
  .map((directory) => new RegExp(`^${escapeRegExp(directory)}`))
  .concat(config.resolver.blockList);

module.exports = config;
