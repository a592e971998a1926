import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withDangerousMod } from 'expo/config-plugins';

const RESOURCE_NAME = 'data_extraction_rules';

// expo-sqlite keeps its files in `filesDir/SQLite`. The transfer omits shared preferences, where
// expo-notifications would list alarms that the new phone does not have.
const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="SQLite" />
  </device-transfer>
</data-extraction-rules>
`;

/**
 * On Android 12+, excludes all data from cloud backup and keeps the database in a direct
 * device-to-device transfer. Older versions follow `allowBackup` in app.json, which disables both.
 */
export default function withoutAndroidCloudBackup(config: ExpoConfig): ExpoConfig {
  const configWithResource = withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, `${RESOURCE_NAME}.xml`), RULES_XML);
      return modConfig;
    },
  ]);

  return withAndroidManifest(configWithResource, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
}
