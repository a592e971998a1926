import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { ContentList } from '@/components/shared/ContentList';
import { ContentParagraphs } from '@/components/shared/ContentParagraphs';
import { Card, Column, HeroPanel, Mascot, Row, Section, Text } from '@/components/shared/ui';
import { createThemedStyles } from '@/context/ThemeProvider';
import { useChildProfile } from '@/hooks/useChild';
import { useHasLargeText } from '@/hooks/useDevice';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { CardContent } from '@/lib/content';
import { radii, spacing } from '@/theme';

interface DayCardProps extends PropsWithChildren {
  card: CardContent;
  header: ReactNode;
  isSlower?: boolean;
}

/** `children` are the card's actions. A card without them is read-only. */
export function DayCard({ card, header, isSlower, children }: DayCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  const { nightTraining } = useChildProfile();
  const hasLargeText = useHasLargeText();
  return (
    <Card isFlush>
      <HeroPanel>
        {header}
        <Row>
          <Column grows>
            <Section
              title={t(isSlower ? 'dayCard.slowerFocus' : 'dayCard.focus')}
              color="onHero"
              gap="xs"
            >
              <Text preset="heading" color="onHero">
                {card.focus}
              </Text>
            </Section>
          </Column>
          {!hasLargeText && <Mascot size={72} />}
        </Row>
      </HeroPanel>
      <Column gap="lg" style={styles.body}>
        <Column gap="sm">
          <ContentList lines={card.steps} marker="number" />
        </Column>
        <Section title={t('dayCard.normal')} gap="xs">
          <ContentList lines={card.normal} />
        </Section>
        <Section title={t('dayCard.dontWorry')} gap="xs">
          <ContentList lines={card.dontWorry} />
        </Section>
        {nightTraining && (
          <Column style={styles.nightTip}>
            <Section title={t('dayCard.nightTip')} color="night" gap="xs">
              <ContentParagraphs paragraphs={[card.nightTip]} />
            </Section>
          </Column>
        )}
        {children}
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles(({ softColors }) => ({
  body: { padding: spacing.lg },
  nightTip: { padding: spacing.md, borderRadius: radii.control, backgroundColor: softColors.night },
}));
