import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AddMomentScreen } from '@/components/moments/AddMomentScreen';
import { isLocalTime } from '@/lib/localTime';

export default function AddMomentRoute(): ReactElement {
  const { time = '' } = useLocalSearchParams<{ time?: string }>();
  return <AddMomentScreen time={isLocalTime(time) ? time : undefined} />;
}
