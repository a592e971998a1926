import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/ThemeProvider';
import type { ColorName, Tone } from '@/theme';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

export interface TintedIcon {
  name: IconName;
  tone: Tone;
}

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** An icon is decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, color = 'text', size = 22 }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} color={colors[color]} size={size} />;
}

export function IconTile({ name, tone, size = 40 }: TintedIcon & { size?: number }): ReactElement {
  const backgroundColor = useTheme().softColors[tone];
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size / 3, backgroundColor }]}
    >
      <Icon name={name} color={tone} size={Math.round(size * 0.56)} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
