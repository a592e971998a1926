import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import Animated, { useReducedMotion, ZoomIn } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useStores } from '@/context/ServicesProvider';
import { createThemedStyles, useTheme } from '@/context/ThemeProvider';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRecords } from '@/hooks/useRecords';
import { radii, spacing } from '@/theme';

import { BadgeMedal } from '../BadgeMedal';
import { Deferred } from '../Deferred';
import { Column } from '../ui/layout';
import { Text } from '../ui/Text';

function Confetti(): ReactElement | null {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { gold, primary, pee, accident } = useTheme().colors;
  const colors = useMemo(() => [gold, primary, pee, accident], [gold, primary, pee, accident]);
  if (useReducedMotion()) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.confetti]}>
      <ConfettiCannon
        count={32}
        origin={{ x: width / 2, y: 120 }}
        colors={colors}
        fallSpeed={2200}
        fadeOut
      />
    </View>
  );
}

export function BadgeCelebration(): ReactElement | null {
  const styles = useStyles();
  const { t } = useLocalizer();
  const celebratedIds = useStore(useStores().feedback.state, (state) => state.celebratedBadgeIds);
  const earnedBadges = useRecords((records) => records.badges);
  // Undo can lock a badge again during its celebration.
  const badgeIds = celebratedIds.filter((id) => earnedBadges.some((badge) => badge.id === id));
  const [firstBadgeId] = badgeIds;
  if (!firstBadgeId) return null;

  return (
    <Deferred>
      <Confetti key={firstBadgeId} />
      <Animated.View entering={ZoomIn.duration(220)} style={styles.card}>
        <BadgeMedal id={firstBadgeId} isEarned size={48} />
        <Column grows>
          <Text preset="eyebrow" color="star">
            {t('rewards.newBadge')}
          </Text>
          <Text preset="bodyBold">{badgeIds.map((id) => t(`badges.${id}.name`)).join(' · ')}</Text>
        </Column>
      </Animated.View>
    </Deferred>
  );
}

const useStyles = createThemedStyles(({ softColors, shadows }) => ({
  confetti: { overflow: 'hidden', pointerEvents: 'none' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: softColors.star,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
}));
