import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useStores } from '@/context/ServicesProvider';
import { createThemedStyles } from '@/context/ThemeProvider';
import { useSnackbarMessage } from '@/hooks/useFeedback';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { PressableScale } from '../ui/PressableScale';
import { Text } from '../ui/Text';

// It has no fade, so that the confirmation is readable in its first frame.
const ENTER_ANIMATION = {
  animationName: { from: { transform: [{ scale: 0.94 }] } },
  animationDuration: '160ms',
  animationTimingFunction: 'ease-out',
} as const;

export function Snackbar(): ReactElement | null {
  const styles = useStyles();
  const { hideSnackbar } = useStores().feedback;
  const message = useSnackbarMessage();
  const reducesMotion = useReducedMotion();
  if (!message) return null;

  return (
    <Animated.View role="status" style={[styles.snackbar, !reducesMotion && ENTER_ANIMATION]}>
      <View style={styles.text}>
        <Text preset="label" color="onSnackbar">
          {message.title}
        </Text>
        {message.body !== undefined && (
          <Text preset="small" color="onSnackbar">
            {message.body}
          </Text>
        )}
      </View>
      <View style={styles.actions}>
        {message.actions?.map(({ label, onPress }) => (
          <PressableScale
            blocksDoubleTap
            key={label}
            onPress={() => {
              hideSnackbar();
              onPress();
            }}
            style={styles.action}
          >
            <Text preset="label" color="snackbarAction">
              {label}
            </Text>
          </PressableScale>
        ))}
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  snackbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.xs,
    paddingVertical: 4,
    borderRadius: radii.control,
    backgroundColor: colors.snackbar,
    boxShadow: shadows.floating,
  },
  // With flexShrink as well, Yoga would ignore the flexBasis and the actions would never wrap.
  text: { flexGrow: 1, flexBasis: 200, paddingHorizontal: 12, paddingVertical: 8 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', maxWidth: '100%' },
  action: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 12 },
}));
