const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

const releaseConfig = require("../metro.config");

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;

module.exports = config;
