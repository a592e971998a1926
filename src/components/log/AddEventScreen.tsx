import type { ReactElement } from 'react';

import { useActions } from '@/hooks/useActions';
import { useDevice } from '@/hooks/useDevice';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { EventType } from '@/types';

import { EventForm } from './EventForm';

export function AddEventScreen({ type = 'pee' }: { type?: EventType }): ReactElement {
  const { t } = useLocalizer();
  const { addPastEvent } = useActions();
  const { localDate, localTime } = useDevice((state) => state.now);
  return (
    <EventForm
      title={t('log.addPastEvent')}
      initialValues={{ type, localDate, localTime, place: 'home', note: '' }}
      onSave={addPastEvent}
    />
  );
}
