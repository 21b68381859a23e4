import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { coinColors } from '@/design/palette';

const SHELL_PATH = 'M24 8.5c6 0 11 9 11 18S30 39.5 24 39.5s-11-4-11-13 5-18 11-18z';
const APERTURE_PATH =
  'M24 11l1.3 4-.9 1.5 1.9 1.8-1.2 1.6 1.9 1.8-1.4 1.7 1.8 1.8-1.7 1.6 1.4 1.9-1.7 1.5.9 2-1.6 1.3L24 37l-.7-3.6-1.3-1.4 1-1.7-1.5-1.6 1.5-1.8-1.4-1.7 1.5-1.7-1.3-1.8 1.3-1.7-1-1.8 1.3-1.6-.6-1.7z';

/** The gold cowrie coin. Decorative. */
export const Coin = memo(function Coin({ size = 20 }: { size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Circle cx={24} cy={24} r={22} fill={coinColors.face} stroke={coinColors.rim} strokeWidth={3.5} />
        <G transform="rotate(35 24 24)">
          <Path d={SHELL_PATH} fill={coinColors.shell} stroke={coinColors.rim} strokeWidth={1.2} />
          <Path d={APERTURE_PATH} fill={coinColors.line} />
        </G>
      </Svg>
    </View>
  );
});
