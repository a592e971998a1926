import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { getSurfaceStyle, Icon, PressableScale, Text, type IconName } from '@/components/shared/ui';
import { createThemedStyles } from '@/context/ThemeProvider';
import { useLocalizer } from '@/hooks/useLocalizer';
import { parseTabName, type TabName } from '@/lib/tabs';
import { BAR_MARGIN } from '@/theme';
import { MAX_COMPACT_FONT_SCALE } from '@/typography';

// `tab` maps to no iOS trait, so VoiceOver would read a tab as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TAB_ICONS: Record<TabName, IconName> = {
  today: 'weather-sunny',
  log: 'timeline-text-outline',
  scripts: 'book-open-page-variant-outline',
  coach: 'chat-outline',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  return (
    <View
      role="tablist"
      style={[styles.bar, { marginBottom: Math.max(insets.bottom, BAR_MARGIN) }]}
    >
      {state.routes.map((route, index) => {
        const name = parseTabName(route.name);
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <PressableScale
            key={route.key}
            role={TAB_ROLE}
            aria-label={t(`tabs.${name}`)}
            aria-selected={isSelected}
            onPress={() => {
              // The Today stack listens for this event, and returns to its first screen.
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              if (!isSelected) navigation.navigate(route.name);
            }}
            style={styles.tab}
          >
            <View style={styles.icon}>
              {isSelected && (
                <Animated.View
                  entering={ZoomIn.duration(160)}
                  style={[StyleSheet.absoluteFill, styles.pill]}
                />
              )}
              <Icon name={TAB_ICONS[name]} color={color} />
            </View>
            <Text
              preset={isSelected ? 'tinyBold' : 'tiny'}
              color={color}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {t(`tabs.${name}`)}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  bar: {
    ...getSurfaceStyle(theme),
    flexDirection: 'row',
    marginHorizontal: BAR_MARGIN,
    paddingHorizontal: 4,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: 8 },
  icon: { width: 56, height: 30, alignItems: 'center', justifyContent: 'center' },
  pill: { borderRadius: 12, backgroundColor: theme.softColors.primary },
}));
