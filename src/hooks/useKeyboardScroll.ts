import { useRef, type RefObject } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

interface KeyboardScrollProps {
  ref: RefObject<ScrollView | null>;
  onLayout: () => void;
  onContentSizeChange: () => void;
}

/** Returns ScrollView props that keep a form's last field, and its error, above the keyboard. */
export function useKeyboardScroll(): KeyboardScrollProps {
  const ref = useRef<ScrollView>(null);
  function scrollToLastField(): void {
    if (Keyboard.isVisible()) ref.current?.scrollToEnd({ animated: false });
  }
  return { ref, onLayout: scrollToLastField, onContentSizeChange: scrollToLastField };
}
