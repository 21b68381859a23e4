import type { Task } from '@kaurimi/core/api/tasks';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { SwitchRow } from '@/components/form/SwitchRow';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Separator } from '@/components/ui/Separator';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/lib/i18n/useLocale';

import type { TaskFieldsProps } from '../taskFormSchema';
import { ChecklistFields } from './ChecklistFields';
import { DueFields } from './DueFields';

function hasOptions(task: Task): boolean {
  return task.dueAt !== null || task.checklist.length > 0 || task.photoRequired || task.autoApprove;
}

/** Once expanded it stays expanded, so that a value or an error is never hidden. */
export function MoreOptionsCard({ control, task }: TaskFieldsProps & { task: Task | undefined }) {
  const { t } = useLocale();
  const [isExpanded, setIsExpanded] = useState(task !== undefined && hasOptions(task));
  const { field: photoRequired } = useController({ control, name: 'photoRequired' });
  const { field: autoApprove } = useController({ control, name: 'autoApprove' });
  const title = t('taskEditor.options.title');

  if (!isExpanded) {
    return (
      <Card>
        <Touchable label={title} aria-expanded={false} onPress={() => setIsExpanded(true)}>
          <ListRow
            title={title}
            subtitle={t('taskEditor.options.summary')}
            trailing={<Icon name="chevron-down" />}
          />
        </Touchable>
      </Card>
    );
  }
  return (
    <Card title={title}>
      <DueFields control={control} />
      <Separator />
      <ChecklistFields control={control} />
      <Separator />
      <SwitchRow
        label={t('taskEditor.options.photoRequired')}
        hint={t('taskEditor.options.photoRequiredHint')}
        value={photoRequired.value}
        onChange={photoRequired.onChange}
      />
      <SwitchRow
        label={t('taskEditor.options.autoApprove')}
        hint={t('taskEditor.options.autoApproveHint')}
        value={autoApprove.value}
        onChange={autoApprove.onChange}
      />
    </Card>
  );
}
