import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AddEventScreen } from '@/components/log/AddEventScreen';
import { EVENT_TYPES } from '@/lib/events';

export default function AddEventRoute(): ReactElement {
  const params = useLocalSearchParams<{ type?: string }>();
  return <AddEventScreen type={EVENT_TYPES.find((type) => type === params.type)} />;
}
