import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/errors/NotFoundScreen';
import { ScriptScreen } from '@/components/scripts/ScriptScreen';
import { SCRIPT_IDS } from '@/lib/content';

export default function ScriptRoute(): ReactElement {
  const params = useLocalSearchParams<{ id: string }>();
  const id = SCRIPT_IDS.find((scriptId) => scriptId === params.id);
  return id ? <ScriptScreen id={id} /> : <NotFoundScreen />;
}
