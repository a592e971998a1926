import type { ReactElement } from 'react';

import { createThemedStyles } from '@/context/ThemeProvider';
import { radii, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
  isTinted?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  isTinted,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isTinted ? 'primary' : 'text';
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      hitSlop={4}
      onPress={onPress}
      style={[styles.chip, isTinted && styles.tinted]}
    >
      {icon && <Icon name={icon} color={color} size={18} />}
      <Text preset={isTinted ? 'smallBold' : 'smallMedium'} color={color}>
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, softColors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 40,
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  tinted: { backgroundColor: softColors.primary },
}));
