/** @param {import('expo/config').ConfigContext} context */
module.exports = function configureApp({ config }) {
  // A development build loads its bundle and calls the API over HTTP in the local network.
  if (process.env.KASTL_BUILD_VARIANT === 'development') {
    config.ios.infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking = true;
  }
  return config;
};
