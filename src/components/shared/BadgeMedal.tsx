import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, useTheme } from '@/context/ThemeProvider';
import { radii } from '@/theme';
import type { BadgeId } from '@/types';

import { BADGE_ICONS } from './icons';
import { Icon } from './ui/Icon';

interface BadgeMedalProps {
  id: BadgeId;
  isEarned: boolean;
  size: number;
}

export function BadgeMedal({ id, isEarned, size }: BadgeMedalProps): ReactElement {
  const styles = useStyles();
  const { softColors } = useTheme();
  const { name, tone } = BADGE_ICONS[id];
  return (
    <View style={[styles.ring, !isEarned && styles.lockedRing, { width: size, height: size }]}>
      <View style={[styles.face, isEarned && { backgroundColor: softColors[tone] }]}>
        <Icon name={name} color={isEarned ? tone : 'borderStrong'} size={Math.round(size * 0.46)} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ring: { padding: 3, borderRadius: radii.pill, borderWidth: 2, borderColor: colors.gold },
  lockedRing: { borderStyle: 'dashed', borderColor: colors.borderStrong },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
}));
