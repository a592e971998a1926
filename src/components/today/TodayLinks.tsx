import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { openScript } from '@/components/shared/contentLinks';
import { MOMENT_ICONS } from '@/components/shared/icons';
import { ListCard, ListRow } from '@/components/shared/ui';
import { useDevice } from '@/hooks/useDevice';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRecords } from '@/hooks/useRecords';
import { useReminderStatus } from '@/hooks/useReminderStatus';
import { formatMomentLabel } from '@/i18n/momentText';
import { getScript, type ScriptId } from '@/lib/content';
import { findNextMoment } from '@/lib/moments';

function openMoments(): void {
  router.navigate('/settings/moments');
}

function NextMomentRow(): ReactElement {
  const { t, formatTime } = useLocalizer();
  const status = useReminderStatus();
  const currentTime = useDevice((state) => state.now.localTime);
  const moment = useRecords(({ moments }) => findNextMoment(moments, currentTime));

  if (!moment) {
    return (
      <ListRow
        icon={{ name: 'bell-outline', tone: 'primary' }}
        title={t('moments.title')}
        subtitle={t('today.noMomentsHint')}
        onPress={openMoments}
      />
    );
  }
  const details = [
    moment.time < currentTime && t('common.tomorrow'),
    formatTime(moment.time),
    status === 'silent' && t('moments.silent'),
    status === 'failed' && t('moments.notScheduled'),
  ];
  return (
    <ListRow
      icon={MOMENT_ICONS[moment.preset]}
      title={t('today.nextMoment', { moment: formatMomentLabel(t, moment) })}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={openMoments}
    />
  );
}

export function TodayLinks({ scriptId }: { scriptId: ScriptId }): ReactElement {
  const { t, content } = useLocalizer();
  return (
    <ListCard>
      <ListRow
        icon={{ name: 'format-quote-open', tone: 'star' }}
        title={t('today.relatedScript', { title: getScript(content, scriptId).title })}
        subtitle={t('today.relatedScriptHint')}
        onPress={() => openScript(scriptId)}
      />
      <NextMomentRow />
    </ListCard>
  );
}
