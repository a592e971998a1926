import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditEventScreen } from '@/components/log/EditEventScreen';

export default function EditEventRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditEventScreen key={id} id={id} />;
}
