import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, type PropsWithChildren, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/context/ThemeProvider';
import { SCREEN_MARGIN, spacing } from '@/theme';

import { FeedbackLayer } from '../feedback/FeedbackLayer';
import { FontScaleLimit } from './FontScaleLimit';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Stays above the keyboard and below the snackbar. */
  footer?: ReactNode;
  /** The children scroll by themselves and supply their own margins. */
  hasOwnScrolling?: boolean;
  scrollProps?: ScrollViewProps & { ref?: Ref<ScrollView> };
}

/** Owns a screen's safe-area insets, scrolling, keyboard avoidance and snackbar. */
export function Screen({
  header,
  footer,
  hasOwnScrolling,
  scrollProps,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : Math.max(insets.bottom, spacing.sm);

  return (
    <KeyboardAvoidingView
      // Android is edge-to-edge and does not resize for the keyboard, so both platforms pad.
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.screen,
        {
          paddingTop: Math.max(insets.top, spacing.sm),
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {header && (
        <View style={styles.header}>
          <FontScaleLimit>{header}</FontScaleLimit>
        </View>
      )}
      <View style={styles.body}>
        {hasOwnScrolling ? (
          children
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: spacing.lg + (footer ? 0 : bottomInset) },
            ]}
            {...scrollProps}
          >
            {children}
          </ScrollView>
        )}
        <FeedbackLayer bottomInset={footer ? 0 : bottomInset} />
      </View>
      {footer && (
        <View style={[styles.footer, { marginBottom: bottomInset }]}>
          <FontScaleLimit>{footer}</FontScaleLimit>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { gap: spacing.md, paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.xs },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.xs,
  },
  footer: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
}));
