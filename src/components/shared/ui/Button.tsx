import type { ReactElement } from 'react';

import { createThemedStyles } from '@/context/ThemeProvider';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const LABEL_COLORS = {
  primary: 'onPrimary',
  soft: 'primary',
  outline: 'primary',
  surface: 'text',
  plain: 'primary',
  danger: 'onPrimary',
} as const;

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  disabled?: boolean;
  /** Shares the free width of a row with the other buttons in it. */
  grows?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  grows,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = disabled ? 'textMuted' : LABEL_COLORS[variant];
  return (
    <PressableScale
      blocksDoubleTap
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.base, styles[variant], disabled && styles.disabled, grows && styles.grow]}
    >
      {icon && <Icon name={icon} color={color} size={20} />}
      <Text preset="bodyBold" color={color} isCentered>
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, softColors }) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  primary: { minHeight: 54, paddingHorizontal: spacing.xl, backgroundColor: colors.primary },
  danger: { minHeight: 54, backgroundColor: colors.danger },
  soft: { backgroundColor: softColors.primary },
  outline: { borderWidth: 1, borderColor: colors.border },
  surface: { backgroundColor: colors.surface },
  plain: {},
  disabled: { backgroundColor: colors.surfaceMuted },
  grow: { flexGrow: 1, alignSelf: 'stretch' },
}));
