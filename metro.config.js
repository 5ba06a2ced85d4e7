const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Babel converts ES modules, as it does in Jest and in React Native's default configuration.
// Expo's own converter emits a getter for each export, which adds 0.26 MB of bytecode.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
