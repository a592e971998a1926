import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Mascot, Text } from '@/components/shared/ui';
import { createThemedStyles } from '@/context/ThemeProvider';
import { useLocalizer } from '@/hooks/useLocalizer';
import { radii, spacing } from '@/theme';

const AVATAR_SIZE = 36;
export const COACH_BUBBLE_INDENT = AVATAR_SIZE + spacing.xs;

export function UserBubble({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  return (
    <View
      accessible
      role="group"
      aria-label={t('coach.spokenQuestion', { text })}
      style={[styles.bubble, styles.userBubble]}
    >
      <Text selectable color="onHero">
        {text}
      </Text>
    </View>
  );
}

export function CoachBubble({
  spokenText,
  children,
}: PropsWithChildren<{ spokenText: string }>): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  return (
    <View style={styles.coachRow}>
      <Mascot size={AVATAR_SIZE} />
      <View
        accessible
        role="group"
        aria-label={t('coach.spokenReply', { text: spokenText })}
        style={[styles.bubble, styles.coachBubble]}
      >
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: { paddingHorizontal: 16, paddingVertical: 12, borderRadius: radii.card },
  userBubble: {
    alignSelf: 'flex-end',
    maxWidth: '84%',
    borderBottomRightRadius: 6,
    backgroundColor: colors.heroStart,
  },
  coachRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xs,
    paddingRight: spacing.lg,
  },
  coachBubble: {
    flexShrink: 1,
    borderBottomLeftRadius: 6,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
