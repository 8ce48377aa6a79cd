import {
  CodeGenerator,
  type ConfigPlugin,
  withAppDelegate,
  withInfoPlist,
} from 'expo/config-plugins';

/** Marks expo-sqlite's directory, which covers the database and its write-ahead log. */
const EXCLUSION_SWIFT = `    do {
      var databaseDirectory = URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Could not exclude Documents/SQLite from backups: %@", error.localizedDescription)
    }`;

/** The first statement of `didFinishLaunchingWithOptions`, before any JavaScript runs. */
const LAUNCH_ANCHOR = /let delegate = ReactNativeDelegate\(\)/;

const withDatabaseExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    // Throws if the template no longer contains LAUNCH_ANCHOR.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'icloud-backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SWIFT,
      anchor: LAUNCH_ANCHOR,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

/** async-storage marks its own directory according to this key. */
const withSettingsExclusion: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    modConfig.modResults.RCTAsyncStorageExcludeFromBackup = true;
    return modConfig;
  });

/** Keeps the database and the settings out of iCloud backups, as the privacy statement says. */
const withICloudBackupExclusion: ConfigPlugin = (config) =>
  withSettingsExclusion(withDatabaseExclusion(config));

export default withICloudBackupExclusion;
