const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// By default Metro watches only the workspaces, and App.js and src/ are outside them.
config.watchFolders = [path.resolve(__dirname, '../..')];

module.exports = config;
