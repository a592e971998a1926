import { useState, type ReactElement } from 'react';

import { ConfirmDialog, ListRow } from '@/components/shared/ui';
import { useActions } from '@/hooks/useActions';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRecords } from '@/hooks/useRecords';
import { isPaused } from '@/lib/program';

export function PauseRow(): ReactElement {
  const { t, formatDate } = useLocalizer();
  const { pauseProgram, resumeProgram } = useActions();
  const pause = useRecords((records) => records.pause);
  const [isConfirming, setIsConfirming] = useState(false);

  if (pause && isPaused(pause)) {
    return (
      <ListRow
        icon={{ name: 'play', tone: 'primary' }}
        title={t('pause.resume')}
        subtitle={t('pause.since', { date: formatDate(pause.startDate, 'short') })}
        onPress={resumeProgram}
      />
    );
  }
  return (
    <>
      <ListRow
        icon={{ name: 'pause', tone: 'primary' }}
        title={t('pause.start')}
        subtitle={t('pause.hint')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('pause.confirmTitle')}
          message={t('pause.confirmMessage')}
          confirmLabel={t('pause.confirm')}
          onConfirm={pauseProgram}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
