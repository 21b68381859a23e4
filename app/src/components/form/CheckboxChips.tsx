import { Row } from '@/components/layout/Row';
import { toggleItem } from '@/lib/toggleItem';

import { Chip } from './Chip';
import type { Choice } from './ChoiceGroup';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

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
