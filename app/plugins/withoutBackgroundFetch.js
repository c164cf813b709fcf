const { withInfoPlist } = require('expo/config-plugins');

/** expo-task-manager always declares background fetch. Our one task is woken by location. */
module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (plist) => {
    const { modResults } = plist;
    modResults.UIBackgroundModes = modResults.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return plist;
  });
};
