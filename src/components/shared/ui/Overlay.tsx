import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { useStores } from '@/context/ServicesProvider';
import { createThemedStyles } from '@/context/ThemeProvider';
import { useLocalizer } from '@/hooks/useLocalizer';

import { TouchBlocker } from './TouchBlocker';

export interface OverlayProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** The Modal supplies Android Back handling and confines screen-reader focus. */
export function Overlay({ title, onClose, children }: OverlayProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  const reducesMotion = useReducedMotion();
  const { blockTouches } = useStores().feedback;

  useEffect(() => {
    Keyboard.dismiss();
    blockTouches();
    return blockTouches;
  }, [blockTouches]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={reducesMotion ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView onAccessibilityEscape={onClose} style={styles.root}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
        <TouchBlocker />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, justifyContent: 'center', backgroundColor: colors.backdrop },
}));
