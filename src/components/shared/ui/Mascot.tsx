import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { buildMascotSvg } from '@/lib/mascotSvg';

interface MascotProps {
  size: number;
  isAsleep?: boolean;
}

export const Mascot = memo(function Mascot({ size, isAsleep = false }: MascotProps): ReactElement {
  return (
    <View aria-hidden>
      <SvgXml xml={buildMascotSvg({ isAsleep })} width={size} height={size} />
    </View>
  );
});
