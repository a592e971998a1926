import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/errors/NotFoundScreen';
import { GuideScreen } from '@/components/scripts/GuideScreen';
import { GUIDE_IDS } from '@/lib/content';

export default function GuideRoute(): ReactElement {
  const params = useLocalSearchParams<{ id: string }>();
  const id = GUIDE_IDS.find((guideId) => guideId === params.id);
  return id ? <GuideScreen id={id} /> : <NotFoundScreen />;
}
