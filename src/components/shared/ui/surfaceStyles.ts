import type { ViewStyle } from 'react-native';

import { radii, spacing, type Theme } from '@/theme';

export function getSurfaceStyle({ colors, shadows }: Theme): ViewStyle {
  return {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  };
}

export function getInputStyles({
  colors,
}: Theme): Record<'frame' | 'focused' | 'invalid', ViewStyle> {
  return {
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: 52,
      paddingHorizontal: spacing.md,
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
    invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  };
}
