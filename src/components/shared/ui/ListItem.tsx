import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/context/ThemeProvider';
import { useFontScale } from '@/hooks/useDevice';
import { radii } from '@/theme';
import { MAX_COMPACT_FONT_SCALE, textPresets, type TextPreset } from '@/typography';

import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

interface ListItemProps extends PropsWithChildren {
  /** A number marks a step. */
  marker?: 'bullet' | 'cross' | number;
  preset?: TextPreset;
}

export function ListItem({
  marker = 'bullet',
  preset = 'body',
  children,
}: ListItemProps): ReactElement {
  const styles = useStyles();
  const firstLineHeight = textPresets[preset].lineHeight * useFontScale();
  return (
    <Row alignsTop>
      <View style={[styles.marker, { height: firstLineHeight }]}>
        {marker === 'bullet' && <View style={styles.bullet} />}
        {marker === 'cross' && <Icon name="close" color="accident" />}
        {typeof marker === 'number' && (
          <View style={styles.stepNumber}>
            <Text preset="smallBold" color="primary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {marker}
            </Text>
          </View>
        )}
      </View>
      <Text preset={preset}>{children}</Text>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, softColors }) => ({
  marker: { justifyContent: 'center' },
  bullet: {
    width: 5,
    height: 5,
    marginLeft: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.textMuted,
  },
  stepNumber: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: softColors.primary,
  },
}));
