import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PauseRow } from '@/components/program/PauseRow';
import { ListCard, ListRow, NavigationHeader, Screen, Section, Text } from '@/components/shared/ui';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRecords } from '@/hooks/useRecords';
import { listEnabledMoments } from '@/lib/moments';

import { AppearanceRow, LanguageRow } from './preferenceRows';
import { ProfileCard } from './ProfileCard';
import { ResetProgramRow } from './ResetProgramRow';

export function SettingsScreen(): ReactElement {
  const { t } = useLocalizer();
  const enabledCount = useRecords(({ moments }) => listEnabledMoments(moments).length);
  return (
    <Screen header={<NavigationHeader title={t('settings.title')} />}>
      <ProfileCard />
      <Section title={t('settings.family')} color="textMuted">
        <ListCard>
          <ListRow
            icon={{ name: 'bell-outline', tone: 'star' }}
            title={t('moments.title')}
            subtitle={
              enabledCount === 0
                ? t('settings.noMomentsOn')
                : t('settings.momentsOn', { count: enabledCount })
            }
            onPress={() => router.navigate('/settings/moments')}
          />
          <ListRow
            icon={{ name: 'account-heart-outline', tone: 'accident' }}
            title={t('brief.title')}
            onPress={() => router.navigate('/brief')}
          />
          <LanguageRow />
          <AppearanceRow />
        </ListCard>
      </Section>
      <Section title={t('program.title')} color="textMuted">
        <ListCard>
          <PauseRow />
          <ResetProgramRow />
        </ListCard>
      </Section>
      <Section title={t('settings.yourData')} color="textMuted">
        <ListCard>
          <ListRow
            icon={{ name: 'lock-outline', tone: 'night' }}
            title={t('privacy.title')}
            onPress={() => router.navigate('/settings/privacy')}
          />
          <ListRow
            icon={{ name: 'trash-can-outline', tone: 'danger' }}
            title={t('deleteAll.title')}
            titleColor="danger"
            onPress={() => router.navigate('/settings/delete')}
          />
        </ListCard>
        <Text preset="caption" color="textMuted">
          {t('settings.backupNotice')}
        </Text>
      </Section>
    </Screen>
  );
}
