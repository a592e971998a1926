import { router } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { Icon, PressableScale, Text } from '@/components/shared/ui';
import { createThemedStyles } from '@/context/ThemeProvider';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRecords } from '@/hooks/useRecords';
import { radii } from '@/theme';
import { MAX_COMPACT_FONT_SCALE } from '@/typography';

export function StarButton(): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  const starCount = useRecords(({ stars }) => stars.total);
  const previousStarCount = useRef(starCount);
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (starCount > previousStarCount.current) {
      scale.set(
        withSequence(
          withTiming(1.25, { duration: 120 }),
          withSpring(1, { duration: 450, dampingRatio: 0.45 }),
        ),
      );
    }
    previousStarCount.current = starCount;
  }, [scale, starCount]);

  return (
    <Animated.View style={animatedStyle}>
      <PressableScale
        aria-label={t('today.rewardsButton', { count: starCount })}
        hitSlop={4}
        onPress={() => router.navigate('/rewards')}
        style={styles.button}
      >
        <Icon name="star" color="star" size={20} />
        <Text preset="bodyBold" color="star" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {starCount}
        </Text>
      </PressableScale>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ softColors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 44,
    paddingHorizontal: 12,
    borderRadius: radii.pill,
    backgroundColor: softColors.star,
  },
}));
