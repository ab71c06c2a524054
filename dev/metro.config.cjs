const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const productionConfig = require('../metro.config.cjs');

const config = getDefaultConfig(__dirname);
config.watchFolders = ['../src', '../assets'].map((directory) =>
  path.resolve(__dirname, directory),
);
config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;

module.exports = config;
