import type { ExpoConfig } from 'expo/config';
import { CodeGenerator, withAppDelegate } from 'expo/config-plugins';

// expo-sqlite keeps its files in `Documents/SQLite`. The flag on a directory covers its contents.
const SWIFT_SOURCE = `    do {
      var databaseDirectory = URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to exclude Documents/SQLite from backup: %@", error.localizedDescription)
    }`;

/** Excludes the database from iCloud backup at each launch, before JavaScript opens it. */
export default function withoutIosDatabaseBackup(config: ExpoConfig): ExpoConfig {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      tag: 'pipit-database-backup',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
}
