import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { coinColors } from '@/design/palette';

const SHELL_PATH = 'M24 9.5c6 0 10.5 8.5 10.5 16.5S30 38.5 24 38.5 13.5 34 13.5 26 18 9.5 24 9.5z';
const APERTURE_PATH =
  'M24 10c2.5 8 2.5 20 0 28M22.5 18h2.8M25.7 20.5h3M22.5 23h3.3M25.9 25.5h3.3M22.5 28h3.2M25.5 30.5h3M22.5 33h2.6';

/** The gold cowrie coin. Decorative. */
export const Coin = memo(function Coin({ size = 20 }: { size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Circle cx={24} cy={24} r={22} fill={coinColors.face} stroke={coinColors.rim} strokeWidth={3.5} />
        <G stroke={coinColors.rim} strokeWidth={1.4} strokeLinecap="round">
          <Path d={SHELL_PATH} fill={coinColors.shell} />
          <Path d={APERTURE_PATH} fill="none" />
        </G>
      </Svg>
    </View>
  );
});
