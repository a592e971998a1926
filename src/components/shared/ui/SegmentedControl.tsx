import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/context/ThemeProvider';
import { radii, spacing } from '@/theme';
import { MAX_COMPACT_FONT_SCALE } from '@/typography';

import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => {
              void selectionAsync();
              onChange(option.value);
            }}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              preset={isSelected ? 'bodyBold' : 'body'}
              color={isSelected ? 'text' : 'textMuted'}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              isCentered
            >
              {option.label}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    padding: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 40,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.surface, boxShadow: shadows.card },
}));
