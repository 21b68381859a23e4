import { useController } from 'react-hook-form';

import { buildMemberChoices } from '@/components/form/buildMemberChoices';
import { CheckboxChips } from '@/components/form/CheckboxChips';
import { ChoiceGroup } from '@/components/form/ChoiceGroup';
import { useLocale } from '@/lib/i18n/useLocale';
import { useProfiles } from '@/lib/session/useOverview';

import { ASSIGNMENT_MODES, type TaskFieldsProps } from '../taskFormSchema';

export function AssignmentFields({ control, isNewTask }: TaskFieldsProps & { isNewTask: boolean }) {
  const { t } = useLocale();
  const profiles = useProfiles();
  const { field: assignment } = useController({
    control,
    name: 'assignment',
    rules: { deps: ['rotationIds', 'repeat'] },
  });
  const { field: rotation, fieldState: rotationState } = useController({ control, name: 'rotationIds' });
  const memberChoices = buildMemberChoices(profiles);
  const rotationNames = rotation.value.map((memberId) => profiles.find(({ id }) => id === memberId)?.name);

  const modeChoices = [
    {
      value: ASSIGNMENT_MODES.allChildren,
      label: t('taskEditor.assignment.allChildren'),
      hint: t('taskEditor.assignment.allChildrenHint'),
      // The copies are separate tasks, so an existing task cannot become one for all children.
      isAvailable: isNewTask && profiles.filter(({ role }) => role === 'child').length > 1,
    },
    {
      value: ASSIGNMENT_MODES.openToAll,
      label: t('tasks.openToAll'),
      hint: t('taskEditor.assignment.openToAllHint'),
      isAvailable: true,
    },
    {
      value: ASSIGNMENT_MODES.rotation,
      label: t('taskEditor.assignment.rotation'),
      isAvailable: profiles.length > 1,
    },
  ].filter(({ isAvailable }) => isAvailable);

  return (
    <>
      <ChoiceGroup
        label={t('taskEditor.assignment.label')}
        hint={modeChoices.find(({ value }) => value === assignment.value)?.hint}
        choices={[...memberChoices, ...modeChoices]}
        value={assignment.value}
        onChange={assignment.onChange}
      />
      {assignment.value === ASSIGNMENT_MODES.rotation && (
        <CheckboxChips
          label={t('taskEditor.assignment.rotationMembers')}
          hint={
            rotationNames.length > 0
              ? t('taskEditor.assignment.rotationOrder', { names: rotationNames.join(', ') })
              : t('taskEditor.assignment.rotationHint')
          }
          error={rotationState.error?.message}
          choices={memberChoices}
          values={rotation.value}
          onChange={rotation.onChange}
        />
      )}
    </>
  );
}
