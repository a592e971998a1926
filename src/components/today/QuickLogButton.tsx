import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, PressableScale, Text, type TintedIcon } from '@/components/shared/ui';
import { useTheme } from '@/context/ThemeProvider';
import { useHasLargeText, useIsNarrowScreen } from '@/hooks/useDevice';
import { MIN_TOUCH_SIZE, radii } from '@/theme';

interface QuickLogButtonProps {
  icon: TintedIcon;
  label: string;
  detail?: string;
  onPress: () => void;
}

export function QuickLogButton({
  icon,
  label,
  detail,
  onPress,
}: QuickLogButtonProps): ReactElement {
  const { softColors } = useTheme();
  const hasLargeText = useHasLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <PressableScale
      aria-label={detail ? `${label} (${detail})` : label}
      onPress={onPress}
      style={[
        styles.button,
        isNarrowScreen && styles.narrowButton,
        hasLargeText && styles.largeTextButton,
        { backgroundColor: softColors[icon.tone] },
      ]}
    >
      {!hasLargeText && <Icon name={icon.name} color={icon.tone} size={26} />}
      <Text isCentered style={!isNarrowScreen && styles.label} preset="smallBold" color={icon.tone}>
        {label}
      </Text>
      {detail !== undefined && (
        <Text preset="tiny" color={icon.tone}>
          {detail}
        </Text>
      )}
    </PressableScale>
  );
}

// A button's flex basis is its label's width, so the bar wraps before a label is clipped.
const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 74,
    paddingHorizontal: 3,
    paddingTop: 10,
    paddingBottom: 4,
    borderRadius: radii.control,
  },
  label: { minWidth: 50 },
  narrowButton: { minHeight: 68, paddingTop: 6 },
  largeTextButton: {
    justifyContent: 'center',
    minWidth: '26%',
    minHeight: MIN_TOUCH_SIZE,
    paddingTop: 4,
  },
});
