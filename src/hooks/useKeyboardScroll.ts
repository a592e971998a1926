import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, type RefObject } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

interface KeyboardScrollProps {
  ref: RefObject<ScrollView | null>;
  onLayout: () => void;
  onContentSizeChange: () => void;
}

/** Returns ScrollView props that keep a form's last field, and its error, above the keyboard. */
export function useKeyboardScroll({ isEnabled = true } = {}): KeyboardScrollProps {
  const ref = useRef<ScrollView>(null);
  const scrollToLastField = useCallback(() => {
    if (isEnabled && Keyboard.isVisible()) ref.current?.scrollToEnd();
  }, [isEnabled]);

  // iOS resizes the view before it reports the keyboard as visible; Android does so afterwards.
  useFocusEffect(
    useCallback(() => {
      const subscription = Keyboard.addListener('keyboardDidShow', scrollToLastField);
      return () => subscription.remove();
    }, [scrollToLastField]),
  );

  return { ref, onLayout: scrollToLastField, onContentSizeChange: scrollToLastField };
}
