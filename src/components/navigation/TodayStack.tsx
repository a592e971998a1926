import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

export function TodayStack(): ReactElement {
  const animation = useReducedMotion() ? 'none' : 'default';
  return <Stack screenOptions={{ headerShown: false, animation }} />;
}
