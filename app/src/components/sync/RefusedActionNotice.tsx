import { StyleSheet, View } from 'react-native';

import { contentStyles } from '@/components/layout/contentStyles';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { space } from '@/design/metrics';
import { useLocale } from '@/lib/i18n/useLocale';
import type { QueuedAction } from '@/lib/queue/actionQueue';
import { useActionQueue, useQueuedActions } from '@/lib/queue/useActionQueue';
import { requestPinUnlock } from '@/lib/session/pinPromptStore';

// Sending these again could only repeat the refusal.
const PERMANENT_REFUSAL_CODES = [
  'already_decided',
  'already_done',
  'already_exists',
  'not_found',
  'invalid_done_at',
  'invalid_input',
];

/** Shows the oldest refused action until the user dismisses or retries it. */
export function RefusedActionNotice() {
  const { t } = useLocale();
  const queue = useActionQueue();
  const [action, ...laterActions] = useQueuedActions((actions) =>
    actions.filter(({ status }) => status === 'refused'),
  );
  if (!action?.refusal) return null;
  const needsPin = action.refusal.code === 'pin_required';

  function retryAction(refusedAction: QueuedAction): void {
    if (!needsPin) return queue.retry(refusedAction);
    // Closing the PIN prompt leaves the action refused.
    requestPinUnlock().then(
      () => queue.retry(refusedAction),
      () => {},
    );
  }

  return (
    <View style={[contentStyles.centeredColumn, styles.container]}>
      <Notice
        tone="danger"
        title={t('sync.refused', { label: action.label })}
        message={action.refusal.message}
      >
        <Row gap="sm" justify="flex-end" wrap>
          {laterActions.length > 0 && (
            <AppText variant="label" tone="danger">
              {t('sync.moreRefused', { count: laterActions.length })}
            </AppText>
          )}
          {!PERMANENT_REFUSAL_CODES.includes(action.refusal.code) && (
            <Button
              variant="plain"
              label={t(needsPin ? 'auth.pin.title' : 'common.retry')}
              onPress={() => retryAction(action)}
            />
          )}
          <Button variant="outlineDanger" label={t('sync.dismiss')} onPress={() => queue.discard(action)} />
        </Row>
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: space.lg, paddingVertical: space.sm } });
