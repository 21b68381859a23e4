import { FREE_PLAN_MEMBER_LIMIT } from '@kaurimi/core/rules/limits';

import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';
import type { ScreenProps } from '@/navigation/types';

import { UpgradeFrame } from '../components/UpgradeFrame';
import { useIsPremium } from '../useIsPremium';

export function UpgradeScreen({ route }: ScreenProps<'Upgrade'>) {
  const { t } = useLocale();
  const isPremium = useIsPremium();
  return (
    <UpgradeFrame title={t('plan.title')}>
      {route.params?.reason === 'memberLimit' && !isPremium && (
        <Notice
          tone="warning"
          icon="people"
          message={t('refusals.memberLimit', { limit: FREE_PLAN_MEMBER_LIMIT })}
        />
      )}
    </UpgradeFrame>
  );
}
