import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ContentList } from '@/components/shared/ContentList';
import { ContentParagraphs } from '@/components/shared/ContentParagraphs';
import { HelplineButtons } from '@/components/shared/HelplineButtons';
import { Card, Column, Icon, Row, Text } from '@/components/shared/ui';
import { useTheme } from '@/context/ThemeProvider';
import type { GuideSection } from '@/lib/content';
import { spacing } from '@/theme';

const URGENCY_ICONS = {
  emergency: { name: 'ambulance', tone: 'danger' },
  today: { name: 'phone-outline', tone: 'star' },
  visit: { name: 'calendar-check-outline', tone: 'primary' },
} as const;

interface UrgencyCardProps {
  urgency: keyof typeof URGENCY_ICONS;
  section: GuideSection;
}

export function UrgencyCard({ urgency, section }: UrgencyCardProps): ReactElement {
  const { name, tone } = URGENCY_ICONS[urgency];
  const backgroundColor = useTheme().softColors[tone];
  return (
    <Card isFlush>
      <Column gap="sm" style={[styles.part, { backgroundColor }]}>
        <Row>
          <Icon name={name} color={tone} size={26} />
          <Text role="heading" preset="heading" color={tone}>
            {section.title}
          </Text>
        </Row>
        {section.introduction !== undefined && (
          <ContentParagraphs paragraphs={[section.introduction]} />
        )}
        {urgency === 'emergency' && <HelplineButtons />}
      </Column>
      <Column gap="sm" style={styles.part}>
        <ContentList lines={section.items} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ part: { padding: spacing.lg } });
