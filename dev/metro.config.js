const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const phoneConfig = require('../metro.config');

const repositoryRoot = path.resolve(__dirname, '..');
const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;
config.watchFolders = [repositoryRoot];
config.resolver.assetExts.push('wasm');
// The trainer's environment and output hold tens of thousands of files that the app never imports.
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/](\.venv|\.mypy_cache|test-results)[\\/]/,
].flat();

module.exports = config;
