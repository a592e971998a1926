import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton, Row, TabHeader } from '@/components/shared/ui';
import { useChildProfile } from '@/hooks/useChild';
import { useDevice } from '@/hooks/useDevice';
import { useLocalizer } from '@/hooks/useLocalizer';
import { getDayPeriod } from '@/lib/localTime';

import { StarButton } from './StarButton';

export function TodayHeader(): ReactElement {
  const { t } = useLocalizer();
  const { name } = useChildProfile();
  const dayPeriod = useDevice((state) => getDayPeriod(state.now.localTime));
  return (
    <TabHeader
      eyebrow={t(`today.greetings.${dayPeriod}`)}
      title={name ? t('today.titleNamed', { name }) : t('today.title')}
      action={
        <Row>
          <StarButton />
          <IconButton
            icon="cog-outline"
            label={t('settings.title')}
            onPress={() => router.navigate('/settings')}
          />
        </Row>
      }
    />
  );
}
