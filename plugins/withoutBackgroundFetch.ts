import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins';

/** Removes the `fetch` background mode, which expo-task-manager adds and the app never uses. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return modConfig;
  });

export default withoutBackgroundFetch;
