import type { ReactElement } from 'react';

import {
  Card,
  Column,
  Grid,
  Icon,
  Mascot,
  NavigationHeader,
  Row,
  Screen,
  Text,
} from '@/components/shared/ui';
import { useHasLargeText } from '@/hooks/useDevice';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRecords } from '@/hooks/useRecords';
import { BADGE_IDS } from '@/lib/rewards';

import { BadgeCard } from './BadgeCard';

export function RewardsScreen(): ReactElement {
  const { t } = useLocalizer();
  const hasLargeText = useHasLargeText();
  const starCount = useRecords(({ stars }) => stars.total);
  const earnedCount = useRecords(({ badges }) => badges.length);
  const starCaption = t('rewards.starCaption', { count: starCount });
  return (
    <Screen header={<NavigationHeader title={t('rewards.title')} />}>
      <Card tone="star">
        <Row>
          <Column grows accessible role="group" aria-label={`${starCount} ${starCaption}`}>
            <Row gap="xs">
              <Text preset="numeral" color="star">
                {starCount}
              </Text>
              <Icon name="star" color="favorite" size={38} />
            </Row>
            <Text>{starCaption}</Text>
          </Column>
          {!hasLargeText && <Mascot size={102} />}
        </Row>
      </Card>
      <Row wraps spreads>
        <Text role="heading" preset="section">
          {t('rewards.badges')}
        </Text>
        <Text preset="caption" color="textMuted">
          {t('common.progress', { current: earnedCount, target: BADGE_IDS.length })}
        </Text>
      </Row>
      <Grid columnCounts={[2]} minCellWidth={130}>
        {BADGE_IDS.map((id) => (
          <BadgeCard key={id} id={id} />
        ))}
      </Grid>
      <Text preset="caption" color="textMuted" isCentered>
        {t('rewards.explanation')}
      </Text>
    </Screen>
  );
}
