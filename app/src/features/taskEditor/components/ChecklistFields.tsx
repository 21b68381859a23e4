import { MAX_CHECKLIST_ITEMS } from '@kaurimi/core/api/tasks';
import { useFieldArray } from 'react-hook-form';

import { TextField } from '@/components/form/TextField';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useLocale } from '@/lib/i18n/useLocale';

import type { TaskFieldsProps } from '../taskFormSchema';

export function ChecklistFields({ control }: TaskFieldsProps) {
  const { t } = useLocale();
  const { fields, append, remove } = useFieldArray({ control, name: 'checklist' });
  return (
    <>
      {fields.map((field, index) => (
        <Row key={field.id} gap="xs" align="flex-end">
          <Column grow>
            <TextField
              control={control}
              name={`checklist.${index}.text`}
              label={t('taskEditor.checklist.step', { number: index + 1 })}
            />
          </Column>
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('taskEditor.checklist.removeStep', { number: index + 1 })}
            onPress={() => remove(index)}
          />
        </Row>
      ))}
      {fields.length < MAX_CHECKLIST_ITEMS && (
        <Button
          variant="outline"
          icon="add"
          label={t('taskEditor.checklist.addStep')}
          onPress={() => append({ text: '' })}
        />
      )}
    </>
  );
}
