import { getLapseDate } from '@kaurimi/core/rules/plan';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';
import { useFamily, useViewer } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Renders nothing unless the family's Premium has lapsed. */
export function LapsedNotice() {
  const { t, formatDate } = useLocale();
  const navigation = useAppNavigation();
  const { hasParentRights } = useViewer();
  const lapseDate = getLapseDate(useFamily());
  if (lapseDate === null) return null;
  return (
    <Notice
      tone="warning"
      icon="lock-closed"
      title={t('plan.lapsed.title', { date: formatDate(lapseDate, 'fullDate') })}
      message={t('plan.lapsed.message')}
    >
      {hasParentRights && (
        <Button
          variant="outline"
          label={t('plan.lapsed.renew')}
          onPress={() => navigation.navigate('Upgrade')}
        />
      )}
    </Notice>
  );
}
