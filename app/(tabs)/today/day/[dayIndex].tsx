import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DoneDayScreen } from '@/components/program/DoneDayScreen';

export default function DoneDayRoute(): ReactElement {
  const { dayIndex } = useLocalSearchParams<{ dayIndex: string }>();
  return <DoneDayScreen dayIndex={Number(dayIndex)} />;
}
