import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/layout/Row';
import { IconButton } from '@/components/ui/IconButton';
import { touchTarget } from '@/design/metrics';
import { usePalette } from '@/design/theme';
import { useLocale } from '@/lib/i18n/useLocale';

interface StepSliderProps {
  label: string;
  /** What a screen reader announces for the current step. */
  valueText: string;
  stepIndex: number;
  stepCount: number;
  onChange(stepIndex: number): void;
}

/** The buttons serve those who cannot drag: the library's web slider has no keyboard support. */
export function StepSlider({ label, valueText, stepIndex, stepCount, onChange }: StepSliderProps) {
  const { t } = useLocale();
  const palette = usePalette();
  return (
    <Row gap="xxs">
      <IconButton
        icon="remove-circle-outline"
        color="accent"
        label={t('goals.whatIf.decrease')}
        isDisabled={stepIndex === 0}
        onPress={() => onChange(stepIndex - 1)}
      />
      <Slider
        accessibilityLabel={label}
        // The native slider reads accessibilityValue, and the web one reads the aria attributes.
        accessibilityValue={{ text: valueText }}
        aria-valuemin={0}
        aria-valuemax={stepCount}
        aria-valuenow={stepIndex}
        aria-valuetext={valueText}
        maximumValue={stepCount}
        step={1}
        value={stepIndex}
        onValueChange={onChange}
        tapToSeek
        minimumTrackTintColor={palette.accent}
        maximumTrackTintColor={palette.inputBorder}
        thumbTintColor={palette.accent}
        style={styles.slider}
      />
      <IconButton
        icon="add-circle-outline"
        color="accent"
        label={t('goals.whatIf.increase')}
        isDisabled={stepIndex === stepCount}
        onPress={() => onChange(stepIndex + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: touchTarget.normal } });
