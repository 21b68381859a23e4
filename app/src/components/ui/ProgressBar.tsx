import { calculateProgressPercent } from '@kaurimi/core/rules/progress';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { corner, durationMs } from '@/design/metrics';
import { usePalette } from '@/design/theme';
import { useLocale } from '@/lib/i18n/useLocale';

const AnimatedRect = Animated.createAnimatedComponent(Rect);
const MARK_PERCENTS = [25, 50, 75];
const MARK_WIDTH = 0.6;
const PREVIEW_OPACITY = 0.35;
const END_MARGIN_PERCENT = 3;

export interface ProgressSegment {
  key: string;
  value: number;
  color: string;
}

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  value: number;
  target: number;
  /** What a screen reader announces. Defaults to the percentage. */
  valueText?: string;
  /** An unconfirmed value. The span between it and `value` is drawn translucent. */
  previewValue?: number;
  /** Parts of `value`, drawn side by side. */
  segments?: ProgressSegment[];
  color?: string;
  height?: number;
  hasMarks?: boolean;
}

/** The track's rounded ends would make 1% look empty and 99% look full, so a partial fill stays clear of them. */
function calculateWidthPercent(amount: number, target: number): number {
  if (target <= 0 || amount <= 0) return 0;
  if (amount >= target) return 100;
  return Math.max(END_MARGIN_PERCENT, Math.min(100 - END_MARGIN_PERCENT, (amount / target) * 100));
}

/** Reanimated skips the animation when the system asks for reduced motion. */
function AnimatedFill({ percent, color, opacity }: { percent: number; color: string; opacity?: number }) {
  const width = useSharedValue(percent);
  useEffect(() => {
    width.set(withTiming(percent, { duration: durationMs.slow, easing: Easing.out(Easing.cubic) }));
  }, [percent, width]);
  const animatedProps = useAnimatedProps(() => ({ width: Math.max(0, width.get()) }));
  return <AnimatedRect animatedProps={animatedProps} height={1} fill={color} opacity={opacity} />;
}

export function ProgressBar({
  label,
  value,
  target,
  valueText,
  previewValue = value,
  segments,
  color,
  height = 16,
  hasMarks,
}: ProgressBarProps) {
  const palette = usePalette();
  const { formatPercent } = useLocale();
  const percent = target > 0 ? calculateProgressPercent(value, target) : 0;
  const fillColor = color ?? (percent === 100 ? palette.good : palette.accent);
  const parts = segments ?? [{ key: 'value', value, color: fillColor }];
  // Each fill starts at 0 and ends at its running total, so they are drawn from the longest to the shortest.
  const fills = parts
    .map((part, index) => ({
      ...part,
      total: parts.slice(0, index + 1).reduce((sum, item) => sum + item.value, 0),
    }))
    .reverse();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={valueText ?? formatPercent(percent)}
      style={[styles.track, { height, backgroundColor: palette.track }]}
    >
      <Svg width="100%" height={height} viewBox="0 0 100 1" preserveAspectRatio="none">
        <AnimatedFill
          percent={calculateWidthPercent(Math.max(value, previewValue), target)}
          color={fillColor}
          opacity={PREVIEW_OPACITY}
        />
        {fills.map((fill) => (
          <AnimatedFill
            key={fill.key}
            percent={calculateWidthPercent(Math.min(fill.total, previewValue), target)}
            color={fill.color}
          />
        ))}
        {hasMarks &&
          MARK_PERCENTS.map((mark) => (
            <Rect key={mark} x={mark - MARK_WIDTH / 2} width={MARK_WIDTH} height={1} fill={palette.card} />
          ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ track: { borderRadius: corner.pill, overflow: 'hidden' } });
