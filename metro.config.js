const { getDefaultConfig } = require('expo/metro-config');

module.exports = {
  ...getDefaultConfig(__dirname),
  // A production bundle inlines the URL, so the cache of a build for another server must not match.
  cacheVersion: String(process.env.EXPO_PUBLIC_SERVER_URL),
};
