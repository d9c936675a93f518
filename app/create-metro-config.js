const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/** Returns the Metro configuration of the entry point in `projectRoot`. */
module.exports = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  // Inline requires evaluate a module at its first use instead of at launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withNativeWind(config, { input: path.join(__dirname, "global.css"), inlineRem: 16 });
};
