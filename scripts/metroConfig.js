const { getDefaultConfig } = require('expo/metro-config');

/** Inline requires evaluate a module at its first use, so the Lock screen waits only for its own. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
