const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** Expo takes no entry file as an option, so each dev entry is a project root that watches the repository. */
module.exports = (projectRoot) => ({
  ...getDefaultConfig(projectRoot),
  watchFolders: [path.resolve(__dirname, '../..')],
});
