import type { ReactElement } from 'react';

import { useActions } from '@/hooks/useActions';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { LocalTime } from '@/types';

import { MomentForm } from './MomentForm';

export function AddMomentScreen({ time }: { time: LocalTime | undefined }): ReactElement {
  const { t } = useLocalizer();
  const { addMoment } = useActions();
  return <MomentForm title={t('moments.add')} initialValues={{ time }} onSave={addMoment} />;
}
