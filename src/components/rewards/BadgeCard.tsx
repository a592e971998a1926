import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BadgeMedal } from '@/components/shared/BadgeMedal';
import { Card, Column, Text } from '@/components/shared/ui';
import { createThemedStyles } from '@/context/ThemeProvider';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRecords } from '@/hooks/useRecords';
import { useTodayTally } from '@/hooks/useTodayTally';
import { countDoneDays } from '@/lib/program';
import { getBadgeProgress } from '@/lib/rewards';
import { radii, spacing } from '@/theme';
import type { BadgeId } from '@/types';

export function BadgeCard({ id }: { id: BadgeId }): ReactElement {
  const styles = useStyles();
  const { t, formatDate } = useLocalizer();
  const earnedBadge = useRecords(({ badges }) => badges.find((badge) => badge.id === id));
  const doneDayCount = useRecords(({ programDays }) => countDoneDays(programDays));
  const successCountToday = useTodayTally().successCount;

  const name = t(`badges.${id}.name`);
  const progress = earnedBadge ? null : getBadgeProgress(id, { successCountToday, doneDayCount });
  const caption = earnedBadge
    ? t('rewards.earnedOn', { date: formatDate(earnedBadge.earnedDate, 'short') })
    : [t(`badges.${id}.condition`), progress && t('common.progress', { ...progress })]
        .filter(Boolean)
        .join(' · ');

  return (
    <Card
      accessible
      role="group"
      aria-label={[name, !earnedBadge && t('rewards.locked'), caption].filter(Boolean).join(', ')}
      style={styles.card}
    >
      <BadgeMedal id={id} isEarned={earnedBadge !== undefined} size={68} />
      <Column style={styles.text}>
        <Text preset="bodyBold" isCentered>
          {name}
        </Text>
        <Text preset="caption" color="textMuted" isCentered>
          {caption}
        </Text>
      </Column>
      {progress && (
        <View style={styles.progressTrack}>
          <View
            style={[
              styles.progressFill,
              { width: `${(100 * progress.current) / progress.target}%` },
            ]}
          />
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  text: { alignSelf: 'stretch' },
  progressTrack: {
    width: '60%',
    height: 5,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  progressFill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
}));
