import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

const FLAG_NAMES = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
];

/** expo-notifications links firebase-messaging on Android. These flags keep it from starting. */
export default function withoutFirebaseAutoInit(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const flagName of FLAG_NAMES) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flagName, 'false');
    }
    return modConfig;
  });
}
