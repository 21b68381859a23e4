import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Row } from '@/components/layout/Row';

import { Chip } from './Chip';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

export interface Choice<Value> {
  value: Value;
  label: string;
  leading?: ReactNode;
}

export interface ChoiceProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

function RadioChips<Value>({
  label,
  choices,
  value,
  onChange,
  wrap,
}: ChoiceProps<Value> & { wrap?: boolean }) {
  return (
    <Row role="radiogroup" aria-label={label} gap="sm" wrap={wrap}>
      {choices.map((choice) => (
        <Chip
          key={String(choice.value)}
          role="radio"
          label={choice.label}
          leading={choice.leading}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </Row>
  );
}

/** A labelled single choice whose chips wrap. For forms. */
export function ChoiceGroup<Value>({ hint, error, ...choiceProps }: ChoiceProps<Value> & FieldFrameProps) {
  return (
    <FieldFrame label={choiceProps.label} hint={hint} error={error}>
      <RadioChips {...choiceProps} wrap />
    </FieldFrame>
  );
}

/** One horizontally scrolling line of chips, labelled for screen readers only. For list filters. */
export function FilterChips<Value>(props: ChoiceProps<Value>) {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
      <RadioChips {...props} />
    </ScrollView>
  );
}
