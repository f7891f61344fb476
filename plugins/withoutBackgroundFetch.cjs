const { withInfoPlist } = require('expo/config-plugins');

/** expo-task-manager always adds the `fetch` background mode, which a location task does not use. */
module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (plistConfig) => {
    const { modResults } = plistConfig;
    modResults.UIBackgroundModes = modResults.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return plistConfig;
  });
};
