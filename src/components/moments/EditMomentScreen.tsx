import { useState, type ReactElement } from 'react';

import { NotFoundScreen } from '@/components/errors/NotFoundScreen';
import { useActions } from '@/hooks/useActions';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRecords } from '@/hooks/useRecords';

import { MomentForm } from './MomentForm';

export function EditMomentScreen({ id }: { id: string }): ReactElement {
  const { t } = useLocalizer();
  const { editMoment, deleteMoment } = useActions();
  // The initial value is kept, so that the form stays rendered while it closes after a delete.
  const [moment] = useState(
    useRecords(({ moments }) => moments.find((candidate) => candidate.id === id)),
  );
  if (moment?.preset !== 'custom') return <NotFoundScreen />;
  return (
    <MomentForm
      title={t('moments.edit')}
      initialValues={moment}
      onSave={(input) => editMoment(id, input)}
      onDelete={() => deleteMoment(id)}
    />
  );
}
