import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditMomentScreen } from '@/components/moments/EditMomentScreen';

export default function EditMomentRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditMomentScreen key={id} id={id} />;
}
