import type { ReactElement } from 'react';

import {
  Card,
  IconTile,
  ListCard,
  ListRow,
  NavigationHeader,
  Row,
  Screen,
  Section,
  Text,
} from '@/components/shared/ui';
import { SOURCES } from '@/data/sources';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useOpenUrl } from '@/hooks/useOpenUrl';

const TOPICS = [
  { id: 'storage', icon: { name: 'lock-outline', tone: 'night' } },
  { id: 'backup', icon: { name: 'cloud-off-outline', tone: 'pee' } },
  { id: 'coach', icon: { name: 'chat-outline', tone: 'accident' } },
  { id: 'medical', icon: { name: 'stethoscope', tone: 'primary' } },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useLocalizer();
  const openUrl = useOpenUrl();
  return (
    <Screen header={<NavigationHeader title={t('privacy.title')} />}>
      {TOPICS.map(({ id, icon }) => (
        <Card key={id}>
          <Row>
            <IconTile {...icon} />
            <Text role="heading" preset="section">
              {t(`privacy.topics.${id}.title`)}
            </Text>
          </Row>
          <Text>{t(`privacy.topics.${id}.body`)}</Text>
        </Card>
      ))}
      <Section title={t('privacy.sourcesTitle')} color="textMuted">
        <Text preset="small" color="textMuted">
          {t('privacy.sourcesNotice')}
        </Text>
        <ListCard>
          {SOURCES.map(({ topic, publisher, url }) => (
            <ListRow
              key={topic}
              role="link"
              title={t(`privacy.sources.${topic}`)}
              subtitle={publisher}
              indicator="open-in-new"
              onPress={() => openUrl(url)}
            />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
