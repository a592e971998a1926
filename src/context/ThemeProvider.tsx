import { createContext, use, useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import type { Services } from '@/services/services';
import type { RecordStore } from '@/stores/recordStore';
import { themes, type Theme } from '@/theme';

const ThemeContext = createContext<Theme>(themes.light);

interface ThemeProviderProps extends PropsWithChildren, Pick<Services, 'applyAppearance'> {
  records: RecordStore;
}

export function ThemeProvider({
  records,
  applyAppearance,
  children,
}: ThemeProviderProps): ReactElement {
  const appearance = useStore(records.state, (state) => state.settings.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useEffect(() => applyAppearance(appearance), [applyAppearance, appearance]);
  const theme = themes[appearance === 'system' ? systemScheme : appearance];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds the light and dark styles once, and returns a hook that selects the current ones. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const styles = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };
  return function useStyles() {
    return styles[useTheme().scheme];
  };
}
