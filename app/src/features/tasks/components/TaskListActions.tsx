import { ActionButtons } from '@/components/layout/ActionButtons';
import { useLocale } from '@/lib/i18n/useLocale';
import { useViewer } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function TaskListActions() {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { hasParentRights } = useViewer();
  if (!hasParentRights) {
    return (
      <ActionButtons
        primary={{
          label: t('tasks.propose.title'),
          icon: 'bulb',
          onPress: () => navigation.navigate('ProposeTask'),
        }}
      />
    );
  }
  return (
    <ActionButtons
      secondary={{ label: t('tasks.list.starterTasks'), onPress: () => navigation.navigate('StarterTasks') }}
      primary={{
        label: t('tasks.list.newTask'),
        icon: 'add',
        onPress: () => navigation.navigate('TaskForm'),
      }}
    />
  );
}
