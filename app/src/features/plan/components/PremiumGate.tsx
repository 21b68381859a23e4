import { hasPremiumHistory } from '@kaurimi/core/rules/plan';
import type { PropsWithChildren } from 'react';

import { useLocale } from '@/lib/i18n/useLocale';
import { useFamily } from '@/lib/session/useOverview';

import { UpgradeFrame } from './UpgradeFrame';

/** Wraps a whole Premium screen. A family that never had Premium sees the upgrade offer under `title`. */
export function PremiumGate({ title, children }: PropsWithChildren<{ title: string }>) {
  const { t } = useLocale();
  if (hasPremiumHistory(useFamily())) return children;
  return <UpgradeFrame title={title} subtitle={t('refusals.premiumRequired')} />;
}
