import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { BUCKET_TONES } from '@/design/bucketTones';
import { usePalette } from '@/design/theme';

import { JarCoin } from './JarCoin';

export type JarBucket = 'spendable' | 'savings';

// Geometry is in viewBox units.
const VIEW_BOX = { width: 64, height: 76 };
const BODY_PATH = 'M17 9v5C9 17 4 22 4 30v32c0 7 5 12 12 12h32c7 0 12-5 12-12V30c0-8-5-13-13-16V9z';
const COIN_SIZE = 17;
const COIN_START = { x: 23.5, y: -14 };
const COIN_POSITIONS = [
  { x: 23.5, y: 55 },
  { x: 7, y: 54 },
  { x: 40, y: 54 },
  { x: 15, y: 40 },
  { x: 32, y: 40 },
  { x: 23.5, y: 25.5 },
  { x: 7, y: 26 },
  { x: 40, y: 26 },
];
const DROP_INTERVAL_MS = 130;

export const JAR_CAPACITY = COIN_POSITIONS.length;

interface JarProps {
  bucket: JarBucket;
  /** How many coins to draw, up to JAR_CAPACITY. */
  coinCount: number;
  width: number;
  /** Drops the coins in on mount. */
  isAnimated?: boolean;
}

/** Decorative: show the amount beside it. */
export function Jar({ bucket, coinCount, width, isAnimated }: JarProps) {
  const palette = usePalette();
  const color = palette[BUCKET_TONES[bucket]];
  const scale = width / VIEW_BOX.width;
  const scalePoint = ({ x, y }: typeof COIN_START) => ({ x: x * scale, y: y * scale });
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={VIEW_BOX.height * scale}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        <Path d={BODY_PATH} fill={palette.card} stroke={color} strokeWidth={3} strokeLinejoin="round" />
        <Rect x={12} y={2} width={40} height={8} rx={4} fill={color} />
      </Svg>
      {COIN_POSITIONS.slice(0, coinCount).map((position, index) => (
        <JarCoin
          key={index}
          size={COIN_SIZE * scale}
          start={scalePoint(COIN_START)}
          end={scalePoint(position)}
          dropDelayMs={isAnimated ? index * DROP_INTERVAL_MS : null}
        />
      ))}
    </View>
  );
}
