const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const production = require('../../metro.config');

/** Expo takes no entry file as an option, so each dev entry is a project root that watches the repository. */
module.exports = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = production.transformer.getTransformOptions;
  return { ...config, watchFolders: [path.resolve(__dirname, '../..')] };
};
