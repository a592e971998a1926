import { useState, type ReactElement } from 'react';

import { ConfirmDialog, ListRow } from '@/components/shared/ui';
import { useStores } from '@/context/ServicesProvider';
import { useActions } from '@/hooks/useActions';
import { useLocalizer } from '@/hooks/useLocalizer';

export function ResetProgramRow(): ReactElement {
  const { t } = useLocalizer();
  const { resetProgram } = useActions();
  const { showSnackbar } = useStores().feedback;
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmReset(): Promise<void> {
    const result = await resetProgram();
    if (result.ok) showSnackbar({ title: t('reset.done') });
  }

  return (
    <>
      <ListRow
        icon={{ name: 'restart', tone: 'primary' }}
        title={t('reset.title')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('reset.confirmTitle')}
          message={t('reset.confirmMessage')}
          confirmLabel={t('reset.confirm')}
          onConfirm={confirmReset}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
