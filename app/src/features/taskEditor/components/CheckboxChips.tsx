import { Chip } from '@/components/form/Chip';
import type { Choice } from '@/components/form/ChoiceGroup';
import { FieldFrame, type FieldFrameProps } from '@/components/form/FieldFrame';
import { Row } from '@/components/layout/Row';

import { toggleItem } from '../toggleItem';

interface CheckboxChipsProps<Value> extends FieldFrameProps {
  choices: Choice<Value>[];
  /** In the order of selection. */
  values: Value[];
  onChange(values: Value[]): void;
}

export function CheckboxChips<Value>({
  choices,
  values,
  onChange,
  ...frameProps
}: CheckboxChipsProps<Value>) {
  return (
    <FieldFrame {...frameProps}>
      <Row role="group" aria-label={frameProps.label} gap="sm" wrap>
        {choices.map(({ value, label, leading }) => (
          <Chip
            key={String(value)}
            role="checkbox"
            label={label}
            leading={leading}
            isSelected={values.includes(value)}
            onPress={() => onChange(toggleItem(values, value))}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
