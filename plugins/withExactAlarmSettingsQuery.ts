import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest } from 'expo/config-plugins';

const ACTION_NAME = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';

/**
 * Declares the exact-alarm settings action under `<queries>`. `Linking.sendIntent` resolves the
 * activity before it starts it, and Android 11+ filters that lookup by package visibility.
 */
export default function withExactAlarmSettingsQuery(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    const { queries } = modConfig.modResults.manifest;
    const isDeclared = queries
      .flatMap((query) => query.intent ?? [])
      .some((intent) => intent.action?.[0]?.$['android:name'] === ACTION_NAME);
    if (!isDeclared) {
      queries.push({ intent: [{ action: [{ $: { 'android:name': ACTION_NAME } }] }] });
    }
    return modConfig;
  });
}
