const { availableParallelism } = require('node:os');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The default crawls and watches all of node_modules at each start. Expo reads it on demand.
config.watchFolders = ['apps', 'dev', 'packages'].map((directory) =>
  path.resolve(__dirname, '../..', directory),
);
// On two cores, the default would be one worker.
config.maxWorkers = availableParallelism();

module.exports = config;
