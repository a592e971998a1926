import { DarkTheme, DefaultTheme, ThemeProvider, usePathname } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { DatabaseErrorScreen } from '@/components/errors/DatabaseErrorScreen';
import { useStores } from '@/context/ServicesProvider';
import { useTheme } from '@/context/ThemeProvider';
import { useAppFonts } from '@/hooks/useAppFonts';

import { RootStack } from './RootStack';

/** Hides the splash screen once a screen has rendered. The route "/" renders only a redirect. */
function SplashDismissal({ hasLaunchFailed }: { hasLaunchFailed: boolean }): null {
  const hasScreen = usePathname() !== '/' || hasLaunchFailed;
  useEffect(() => {
    if (hasScreen) hideSplashScreen();
  }, [hasScreen]);
  return null;
}

/** Renders nothing, behind the splash screen, until the fonts and the records are loaded. */
export function RootLayout(): ReactElement | null {
  const { session } = useStores();
  const { scheme, colors } = useTheme();
  const status = useStore(session.state, (state) => state.status);
  const isLoading = !useAppFonts() || status === 'loading';

  useEffect(() => void session.launchApp(), [session]);
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors]);

  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);

  if (isLoading) return null;
  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {status === 'ready' ? (
        <RootStack />
      ) : (
        <DatabaseErrorScreen status={status} onRetry={session.launchApp} />
      )}
      <SplashDismissal hasLaunchFailed={status !== 'ready'} />
    </ThemeProvider>
  );
}
