// Expo merges this over its defaults, for the phone app and for each workspace below it.
module.exports = {
  transformer: {
    // Inline requires evaluate a module at its first use, so the Lock screen waits only for its own.
    getTransformOptions: async () => ({
      transform: { experimentalImportSupport: true, inlineRequires: true },
    }),
  },
};
