import { taskEndpoints } from '@kaurimi/core/api/tasks';
import type { TaskPause } from '@kaurimi/core/rules/pauses';

import { Row } from '@/components/layout/Row';
import { PendingSyncPill } from '@/components/sync/PendingSyncPill';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';
import { useActionQueue, useUnsyncedInputs } from '@/lib/queue/useActionQueue';
import { useOverview, useProfile } from '@/lib/session/useOverview';

import { describePauseEnd } from '../describePauseEnd';

function PauseNotice({ pause }: { pause: TaskPause }) {
  const locale = useLocale();
  const { t } = locale;
  const queue = useActionQueue();
  const name = useProfile(pause.memberId)?.name;
  const isResuming =
    useUnsyncedInputs(taskEndpoints.resume, ({ params }) => params.id === pause.id).length > 0;
  if (pause.memberId !== null && !name) return null;

  const label = name ? t('approvals.pause.resumeMember', { name }) : t('approvals.pause.resume');
  return (
    <Notice
      icon="sunny"
      title={name ? t('approvals.pause.memberActive', { name }) : t('approvals.pause.familyActive')}
      message={describePauseEnd(pause, locale)}
    >
      <Row justify="flex-end">
        {isResuming ? (
          <PendingSyncPill />
        ) : (
          <Button
            variant="outline"
            label={t('approvals.pause.resume')}
            accessibilityLabel={label}
            onPress={() => queue.enqueue(taskEndpoints.resume, { params: { id: pause.id } }, { label })}
          />
        )}
      </Row>
    </Notice>
  );
}

/** Shows the active pauses that cover `memberId`, or all of them when it is undefined. */
export function PauseNotices({ memberId }: { memberId?: string }) {
  return useOverview()
    .activePauses.filter((pause) => !memberId || pause.memberId === null || pause.memberId === memberId)
    .map((pause) => <PauseNotice key={pause.id} pause={pause} />);
}
