const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** Lets an Expo project under dev/ import the app and the root's node_modules. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = ['dev', 'mobile', 'node_modules'].map((name) =>
    path.join(__dirname, '..', name),
  );
  config.resolver.assetExts.push('woff2');
  return config;
};
