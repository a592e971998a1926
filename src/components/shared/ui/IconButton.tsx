import type { ReactElement } from 'react';

import { createThemedStyles } from '@/context/ThemeProvider';
import { radii, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

export const ICON_BUTTON_SIZE = 44;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  color?: ColorName;
}

export function IconButton({ icon, label, onPress, color }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale
      blocksDoubleTap
      aria-label={label}
      hitSlop={4}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} color={color} size={24} />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: ICON_BUTTON_SIZE,
    height: ICON_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
