import type { Task } from '@kaurimi/core/api/tasks';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { corner, space } from '@/design/metrics';
import { createStyleHook } from '@/design/theme';
import { useLocale } from '@/lib/i18n/useLocale';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useTaskActions } from '../useTaskActions';

export const DONE_BUTTON_SIZE = 60;

/** Completes the task in one tap, or opens it when it requires a photo. */
export function DoneButton({ task }: { task: Task }) {
  const styles = useStyles();
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { completeTask } = useTaskActions();
  const { id: taskId, title, photoRequired } = task;
  return (
    <Touchable
      label={t(photoRequired ? 'tasks.actions.photoLabel' : 'tasks.actions.doneLabel', { title })}
      onPress={() => (photoRequired ? navigation.navigate('Task', { taskId }) : completeTask(task))}
      style={styles.button}
    >
      <Icon name={photoRequired ? 'camera' : 'checkmark-sharp'} color="onSolid" size={28} />
      <AppText variant="label" color="onSolid">
        {t(photoRequired ? 'tasks.actions.photo' : 'tasks.actions.done')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    minWidth: DONE_BUTTON_SIZE,
    minHeight: DONE_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: corner.xl,
    backgroundColor: palette.accent,
  },
}));
