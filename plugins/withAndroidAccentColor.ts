import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

const { Colors, Styles } = AndroidConfig;
const COLOR_NAME = 'colorAccent';

/** Colors the date and time dialogs and the text selection handles, which are teal by default. */
export default function withAndroidAccentColor(
  config: ExpoConfig,
  { light, dark }: { light: string; dark: string },
): ExpoConfig {
  const lightConfig = withAndroidColors(config, (modConfig) => {
    Colors.assignColorValue(modConfig.modResults, { name: COLOR_NAME, value: light });
    return modConfig;
  });
  const darkConfig = withAndroidColorsNight(lightConfig, (modConfig) => {
    Colors.assignColorValue(modConfig.modResults, { name: COLOR_NAME, value: dark });
    return modConfig;
  });
  return withAndroidStyles(darkConfig, (modConfig) => {
    Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return modConfig;
  });
}
