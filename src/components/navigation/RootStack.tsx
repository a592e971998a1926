import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { TouchBlocker } from '@/components/shared/ui/TouchBlocker';
import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { useRecords } from '@/hooks/useRecords';

import { useNotificationTap } from './useNotificationTap';

/** A component of its own, so that each snackbar does not re-render the navigator. */
function AppLifecycle(): null {
  useAppLifecycle();
  useNotificationTap();
  return null;
}

/** When a guard turns false, its screens leave the history and the first available one opens. */
export function RootStack(): ReactElement {
  const isOnboarded = useRecords((records) => records.settings.onboarded);
  const hasChild = useRecords((records) => records.child !== null);
  const reducesMotion = useReducedMotion();
  const formOptions = { animation: reducesMotion ? 'none' : 'slide_from_bottom' } as const;

  return (
    <>
      <AppLifecycle />
      <Stack screenOptions={{ headerShown: false, animation: reducesMotion ? 'none' : 'default' }}>
        <Stack.Screen name="index" />
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="welcome" options={{ animation: 'none' }} />
          <Stack.Screen name="setup/child" />
          <Stack.Protected guard={hasChild}>
            <Stack.Screen name="setup/moments" />
          </Stack.Protected>
        </Stack.Protected>
        <Stack.Protected guard={hasChild}>
          <Stack.Screen name="moment/new" options={formOptions} />
          <Stack.Screen name="moment/[id]" options={formOptions} />
        </Stack.Protected>
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(tabs)" options={{ animation: 'none' }} />
          <Stack.Screen name="event/new" options={formOptions} />
          <Stack.Screen name="event/[id]" options={formOptions} />
          <Stack.Screen name="script/[id]" />
          <Stack.Screen name="guide/[id]" />
          <Stack.Screen name="brief" />
          <Stack.Screen name="health-summary" />
          <Stack.Screen name="rewards" />
          <Stack.Screen name="settings/index" />
          <Stack.Screen name="settings/child" />
          <Stack.Screen name="settings/moments" />
          <Stack.Screen name="settings/privacy" />
          <Stack.Screen name="settings/delete" />
        </Stack.Protected>
      </Stack>
      <TouchBlocker />
    </>
  );
}
