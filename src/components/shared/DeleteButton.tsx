import { useState, type ReactElement } from 'react';

import { useStores } from '@/context/ServicesProvider';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { WriteResult } from '@/stores/recordStore';

import { ConfirmDialog, IconButton } from './ui';

interface DeleteButtonProps {
  subject: 'event' | 'moment';
  onDelete: () => Promise<WriteResult>;
  onDeleted: () => void;
}

export function DeleteButton({ subject, onDelete, onDeleted }: DeleteButtonProps): ReactElement {
  const { t } = useLocalizer();
  const { showSnackbar } = useStores().feedback;
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteSubject(): Promise<void> {
    const result = await onDelete();
    if (!result.ok) return;
    showSnackbar({ title: t(`deletion.${subject}.done`) });
    onDeleted();
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        color="danger"
        label={t(`deletion.${subject}.button`)}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t(`deletion.${subject}.title`)}
          message={t(`deletion.${subject}.message`)}
          confirmLabel={t('common.delete')}
          onConfirm={deleteSubject}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
