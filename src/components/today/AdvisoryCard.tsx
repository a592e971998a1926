import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { openGuide, openScript } from '@/components/shared/contentLinks';
import { ContentParagraphs } from '@/components/shared/ContentParagraphs';
import { EVENT_ICONS, SCRIPT_ICONS } from '@/components/shared/icons';
import { Card, Chip, Column, IconButton, IconTile, Row, Text } from '@/components/shared/ui';
import { useActions } from '@/hooks/useActions';
import { useAdvisory } from '@/hooks/useAdvisory';
import { useHasLargeText } from '@/hooks/useDevice';
import { useLocalizer } from '@/hooks/useLocalizer';
import { getScript } from '@/lib/content';

const ADVISORY_ICONS = { noPoop: EVENT_ICONS.poop, regression: SCRIPT_ICONS.regression };

export function AdvisoryCard(): ReactElement | null {
  const { t, content } = useLocalizer();
  const { saveSettings } = useActions();
  const hasLargeText = useHasLargeText();
  const advisory = useAdvisory();
  if (!advisory) return null;

  const { title, paragraphs } = content.cards[advisory.kind];
  return (
    <Card>
      <Row>
        {!hasLargeText && <IconTile {...ADVISORY_ICONS[advisory.kind]} />}
        <Column grows>
          <Text role="heading" preset="section">
            {title}
          </Text>
        </Column>
        <IconButton
          icon="close"
          color="textMuted"
          label={t('common.dismiss')}
          onPress={() => saveSettings(advisory.dismissal)}
        />
      </Row>
      <Column gap="sm">
        <ContentParagraphs paragraphs={paragraphs} />
      </Column>
      <Row wraps gap="xs">
        {advisory.kind === 'noPoop' ? (
          <Chip
            isTinted
            icon="plus"
            label={t('today.addMissedPoop')}
            onPress={() => router.navigate('/event/new?type=poop')}
          />
        ) : (
          <Chip
            isTinted
            icon="book-open-page-variant-outline"
            label={t('scripts.links.script', { title: getScript(content, 'regression').title })}
            onPress={() => openScript('regression')}
          />
        )}
        <Chip
          icon="stethoscope"
          label={t('common.whenToCall')}
          onPress={() => openGuide('pediatrician')}
        />
      </Row>
    </Card>
  );
}
