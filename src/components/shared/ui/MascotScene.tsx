import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/context/ThemeProvider';
import { radii } from '@/theme';

import { Mascot } from './Mascot';

const VIEW_BOX_WIDTH = 308;
const VIEW_BOX_HEIGHT = 242;

interface MascotSceneProps {
  width: number;
  isNight?: boolean;
}

export function MascotScene({ width, isNight }: MascotSceneProps): ReactElement {
  const { colors, softColors } = useTheme();
  const height = (width * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH;
  const backgroundColor = isNight ? softColors.night : softColors.primary;
  return (
    <View aria-hidden style={[styles.scene, { width, height, backgroundColor }]}>
      <Svg width={width} height={height} viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}>
        {isNight ? (
          <Path d="M238 42a27 27 0 1 1-29 38 24 24 0 0 0 29-38z" fill={colors.gold} />
        ) : (
          <Circle cx={233} cy={68} r={26} fill={colors.gold} />
        )}
        <Rect x={39} y={63} width={64} height={18} rx={9} fill={colors.cloud} />
        <Rect x={57} y={51} width={34} height={24} rx={12} fill={colors.cloud} />
        <Path d="M0 180c50-24 90-22 140-4s100 36 168-2v68H0z" fill={colors.hill} />
        <Path d="M0 218c90-34 218-34 308 0v24H0z" fill={colors.heroStart} />
      </Svg>
      <View style={styles.mascot}>
        <Mascot size={width * 0.46} isAsleep={isNight} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignSelf: 'center', overflow: 'hidden', borderRadius: radii.pill },
  mascot: { position: 'absolute', left: '26%', top: '28%' },
});
