import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, ListCard, ListRow, Text } from '@/components/shared/ui';
import { useServices, useStores } from '@/context/ServicesProvider';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRecords } from '@/hooks/useRecords';
import { useReminderStatus } from '@/hooks/useReminderStatus';
import { canAddCustomMoment, MAX_CUSTOM_MOMENT_COUNT } from '@/lib/moments';

import { MomentRow } from './MomentRow';
import { ReminderNotice } from './ReminderNotice';

export function MomentList(): ReactElement {
  const { t } = useLocalizer();
  const { openExactAlarmSettings } = useServices();
  const { reportFailure } = useStores().feedback;
  const moments = useRecords((records) => records.moments);
  const status = useReminderStatus();

  return (
    <>
      <ReminderNotice />
      <ListCard>
        {moments.map((moment) => (
          <MomentRow
            key={moment.id}
            moment={moment}
            isSilent={moment.enabled && status === 'silent'}
          />
        ))}
      </ListCard>
      {canAddCustomMoment(moments) ? (
        <Button
          variant="outline"
          icon="plus"
          label={t('moments.add')}
          onPress={() => router.navigate('/moment/new')}
        />
      ) : (
        <Text preset="small" color="textMuted" isCentered>
          {t('moments.limitReached', { maxCount: MAX_CUSTOM_MOMENT_COUNT })}
        </Text>
      )}
      {openExactAlarmSettings && status === 'scheduled' && (
        <ListCard>
          <ListRow
            icon={{ name: 'alarm-check', tone: 'star' }}
            title={t('moments.exactAlarms.title')}
            subtitle={t('moments.exactAlarms.body')}
            indicator="open-in-new"
            onPress={() => reportFailure('open', openExactAlarmSettings())}
          />
        </ListCard>
      )}
    </>
  );
}
