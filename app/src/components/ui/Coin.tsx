import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { coinColors } from '@/design/palette';

const SHELL_PATH = 'M24 9c5.5 0 10.5 9 10.5 17.5S29.5 39 24 39s-10.5-4-10.5-12.5S18.5 9 24 9z';
const APERTURE_PATH = 'M24 14c-1.2 7 1.2 13 0 20M21 19h5.5M20.5 23h7M20.5 27h7.5M21.5 31h5.5';

/** The gold cowrie coin. Decorative. */
export const Coin = memo(function Coin({ size = 20 }: { size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Circle cx={24} cy={24} r={22} fill={coinColors.face} stroke={coinColors.rim} strokeWidth={3.5} />
        <Path d={SHELL_PATH} fill={coinColors.shell} stroke={coinColors.rim} strokeWidth={1.2} />
        <Path
          d={APERTURE_PATH}
          fill="none"
          stroke={coinColors.line}
          strokeWidth={1.6}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
});
