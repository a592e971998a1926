import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, PressableScale, ProgressSegments, Row, Text } from '@/components/shared/ui';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRecords } from '@/hooks/useRecords';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

const STATUS_COLORS = {
  done: 'onHero',
  current: 'gold',
  repeated: 'gold',
  locked: 'heroTrack',
} as const;

export function ProgramProgress({ title }: { title: string }): ReactElement {
  const { t } = useLocalizer();
  const days = useRecords((records) => records.programDays);
  return (
    <>
      <Row wraps spreads style={styles.titleRow}>
        <Text role="heading" preset="bodyBold" color="onHero">
          {title}
        </Text>
        <PressableScale
          aria-label={t('today.allDays')}
          onPress={() => router.navigate('/today/program')}
          style={styles.link}
        >
          <Text preset="smallMedium" color="onHero">
            {t('today.allDays')}
          </Text>
          <Icon name="chevron-right" color="onHero" size={20} />
        </PressableScale>
      </Row>
      <ProgressSegments segmentColors={days.map((day) => STATUS_COLORS[day.status])} />
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margins give the link a full touch target without adding height to the card.
  titleRow: { rowGap: 0, marginTop: -spacing.md, marginBottom: -spacing.md },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
  },
});
