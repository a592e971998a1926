import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '@/theme';

import { Column } from './layout';
import { MascotScene } from './MascotScene';
import { Text } from './Text';

const SHORT_SCREEN_HEIGHT = 700;

interface EmptyStateProps extends PropsWithChildren {
  title?: string;
  message: string;
  isNight?: boolean;
}

/** `children` are the actions that say what to do next. */
export function EmptyState({ title, message, isNight, children }: EmptyStateProps): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <Column gap="lg" style={styles.container}>
      <MascotScene width={height < SHORT_SCREEN_HEIGHT ? 112 : 214} isNight={isNight} />
      <Column gap="xs" style={styles.text}>
        {title !== undefined && (
          <Text role="heading" preset="heading" isCentered>
            {title}
          </Text>
        )}
        <Text preset="script" color={title === undefined ? 'text' : 'textMuted'} isCentered>
          {message}
        </Text>
      </Column>
      <Column gap="sm" style={styles.actions}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  text: { width: '100%', maxWidth: 330 },
  actions: { minWidth: 214, maxWidth: '100%' },
});
