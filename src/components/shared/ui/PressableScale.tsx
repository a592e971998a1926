import { useRef, type ReactElement, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { useStores } from '@/context/ServicesProvider';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;

interface PressableScaleProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** While a returned promise is pending, further presses are ignored. */
  onPress: () => unknown;
  /** For a control whose press can put another one in its position. */
  blocksDoubleTap?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function PressableScale({
  onPress,
  blocksDoubleTap,
  style,
  ...props
}: PressableScaleProps): ReactElement {
  const { blockTouches } = useStores().feedback;
  const isPending = useRef(false);
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress(): void {
    if (isPending.current) return;
    if (blocksDoubleTap) blockTouches();
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPending.current = true;
    void result.finally(() => {
      isPending.current = false;
    });
  }

  return (
    <AnimatedPressable
      role="button"
      onPress={handlePress}
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, { duration: 80 }))}
      onPressOut={() => scale.set(withSpring(1, { duration: 300, dampingRatio: 0.6 }))}
      style={[style, animatedStyle]}
      {...props}
    />
  );
}
