import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/context/ThemeProvider';
import { spacing } from '@/theme';

/** The gradient part of a flush card. Its text uses the `onHero` color. */
export function HeroPanel({ children }: PropsWithChildren): ReactElement {
  const { heroStart, heroEnd } = useTheme().colors;
  return (
    <LinearGradient
      colors={[heroStart, heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.panel}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ panel: { padding: spacing.lg, gap: spacing.sm } });
