import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/errors/NotFoundScreen';
import { LoadFailure } from '@/components/shared/LoadFailure';
import { NavigationHeader, Screen } from '@/components/shared/ui';
import { useActions } from '@/hooks/useActions';
import { useEvent } from '@/hooks/useEventQuery';
import { useLocalizer } from '@/hooks/useLocalizer';

import { EventForm } from './EventForm';

export function EditEventScreen({ id }: { id: string }): ReactElement {
  const { t } = useLocalizer();
  const { editEvent, deleteEvent } = useActions();
  const query = useEvent(id);
  const title = t('eventForm.editTitle');

  if (query.status !== 'ready') {
    return (
      <Screen header={<NavigationHeader isForm title={title} />}>
        {query.status === 'failed' && <LoadFailure onRetry={query.refresh} />}
      </Screen>
    );
  }
  const event = query.data;
  if (!event) return <NotFoundScreen />;
  return (
    <EventForm
      title={title}
      initialValues={event}
      onSave={(input) => editEvent(event, input)}
      onDelete={() => deleteEvent(id)}
    />
  );
}
