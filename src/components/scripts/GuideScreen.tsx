import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PauseRow } from '@/components/program/PauseRow';
import { HelplineButtons } from '@/components/shared/HelplineButtons';
import { GUIDE_ICONS } from '@/components/shared/icons';
import { MedicalNotice } from '@/components/shared/MedicalNotice';
import { Button, ListCard, NavigationHeader, Screen, Text } from '@/components/shared/ui';
import { useLocalizer } from '@/hooks/useLocalizer';
import { getGuide, type GuideId, type GuideSection } from '@/lib/content';

import { ArticleTitle } from './ArticleTitle';
import { LinesCard } from './LinesCard';
import { SayCard } from './SayCard';
import { UrgencyCard } from './UrgencyCard';

function GuideSectionCard({ section }: { section: GuideSection }): ReactElement {
  const { kind, title, items } = section;
  switch (kind) {
    case 'say':
      return <SayCard title={title} lines={items} />;
    case 'list':
      return <LinesCard title={title} lines={items} />;
    case 'steps':
      return <LinesCard title={title} lines={items} marker="number" />;
    case 'call':
      return (
        <LinesCard title={title} lines={items} tone="danger">
          <HelplineButtons includesChildhelp />
        </LinesCard>
      );
    case 'emergency':
    case 'today':
    case 'visit':
      return <UrgencyCard urgency={kind} section={section} />;
  }
}

/** Links a guide to the part of the app that acts on its advice. */
function GuideAction({ id }: { id: GuideId }): ReactElement | null {
  const { t } = useLocalizer();
  switch (id) {
    case 'pediatrician':
    case 'constipation':
      return (
        <Button
          variant="soft"
          icon="stethoscope"
          label={t('healthSummary.title')}
          onPress={() => router.navigate('/health-summary')}
        />
      );
    case 'caregivers':
      return (
        <Button
          variant="soft"
          icon="account-heart-outline"
          label={t('brief.title')}
          onPress={() => router.navigate('/brief')}
        />
      );
    case 'taking_a_break':
    case 'temper':
      return (
        <ListCard>
          <PauseRow />
        </ListCard>
      );
    default:
      return null;
  }
}

export function GuideScreen({ id }: { id: GuideId }): ReactElement {
  const guide = getGuide(useLocalizer().content, id);
  return (
    <Screen header={<NavigationHeader />}>
      <ArticleTitle icon={GUIDE_ICONS[id]} title={guide.title} />
      <Text color="textMuted">{guide.summary}</Text>
      {guide.sections.map((section) => (
        <GuideSectionCard key={section.title} section={section} />
      ))}
      <GuideAction id={id} />
      <MedicalNotice />
    </Screen>
  );
}
