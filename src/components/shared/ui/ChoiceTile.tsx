import { selectionAsync } from 'expo-haptics';
import type { PropsWithChildren, ReactElement } from 'react';

import { createThemedStyles } from '@/context/ThemeProvider';
import { radii, spacing } from '@/theme';

import { PressableScale } from './PressableScale';

interface ChoiceTileProps extends PropsWithChildren {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function ChoiceTile({
  label,
  isSelected,
  onSelect,
  children,
}: ChoiceTileProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => {
        void selectionAsync();
        onSelect();
      }}
      style={[styles.tile, isSelected && styles.selected]}
    >
      {children}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, softColors }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    minHeight: 66,
    padding: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    padding: spacing.xs - 1,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: softColors.primary,
  },
}));
