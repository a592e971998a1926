import { useNavigationContainerRef, usePathname } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import { useServices } from '@/context/ServicesProvider';
import { useRecords } from '@/hooks/useRecords';

/** Opens Today on each notification tap, including the tap that launched the app. */
export function useNotificationTap(): void {
  const { reminders } = useServices();
  const navigation = useNavigationContainerRef();
  const isOnboarded = useRecords((records) => records.settings.onboarded);
  // At "/", the redirect to the last tab is pending and would replace Today.
  const isReady = usePathname() !== '/' && isOnboarded;

  useEffect(() => {
    if (!isReady) return;
    // One action pops both stacks, so that a form's discard guard blocks or resumes all of it.
    return reminders.subscribeToTap(() =>
      navigation.dispatch(
        StackActions.popTo('(tabs)', { screen: 'today', params: { screen: 'index', pop: true } }),
      ),
    );
  }, [isReady, navigation, reminders]);
}
