import type { ReactElement } from 'react';

import { Banner, Text } from '@/components/shared/ui';
import { useServices, useStores } from '@/context/ServicesProvider';
import { useActions } from '@/hooks/useActions';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useReminderStatus } from '@/hooks/useReminderStatus';

/** Explains the moments or, when they will not notify, why not and how to fix it. */
export function ReminderNotice(): ReactElement {
  const { t } = useLocalizer();
  const { openNotificationSettings } = useServices();
  const { feedback, reminders } = useStores();
  const { resumeProgram } = useActions();

  switch (useReminderStatus()) {
    case 'silent':
      return (
        <Banner
          icon={{ name: 'bell-off-outline', tone: 'star' }}
          message={t('moments.denied')}
          action={{
            label: t('moments.openSettings'),
            onPress: () => feedback.reportFailure('open', openNotificationSettings()),
          }}
        />
      );
    case 'failed':
      return (
        <Banner
          icon={{ name: 'bell-alert-outline', tone: 'danger' }}
          message={t('moments.syncFailed')}
          action={{ label: t('common.tryAgain'), onPress: reminders.syncReminders }}
        />
      );
    case 'paused':
      return (
        <Banner
          icon={{ name: 'bell-sleep-outline', tone: 'night' }}
          message={t('moments.paused')}
          action={{ label: t('pause.resume'), onPress: resumeProgram }}
        />
      );
    default:
      return <Text color="textMuted">{t('moments.introduction')}</Text>;
  }
}
