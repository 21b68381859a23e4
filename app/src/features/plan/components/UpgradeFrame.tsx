import type { PropsWithChildren } from 'react';

import { ScreenFrame } from '@/components/layout/ScreenFrame';
import type { ScreenHeaderProps } from '@/components/layout/ScreenHeader';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';
import { useViewer } from '@/lib/session/useOverview';
import { useServices } from '@/services/context';

import { useIsPremium } from '../useIsPremium';
import { BenefitsCard } from './BenefitsCard';
import { OperatorPlanCard } from './OperatorPlanCard';
import { PlanStatusCard } from './PlanStatusCard';
import { PurchaseActions } from './PurchaseActions';

/** The upgrade offer as a whole screen. `children` are shown above it. */
export function UpgradeFrame({ children, ...headerProps }: PropsWithChildren<ScreenHeaderProps>) {
  const { t } = useLocale();
  const { billing } = useServices();
  const { hasParentRights } = useViewer();
  const isPremium = useIsPremium();
  const canUpgrade = hasParentRights && !isPremium;
  return (
    <ScreenFrame {...headerProps} footer={canUpgrade && billing && <PurchaseActions billing={billing} />}>
      {children}
      <PlanStatusCard />
      {!hasParentRights && !isPremium && <Notice icon="chatbubble-ellipses" message={t('plan.askParent')} />}
      {hasParentRights && !billing && <OperatorPlanCard />}
      <BenefitsCard />
    </ScreenFrame>
  );
}
