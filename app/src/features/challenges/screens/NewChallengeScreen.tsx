import { UnavailableFrame } from '@/components/layout/UnavailableFrame';
import { PremiumGate } from '@/features/plan/components/PremiumGate';
import { useLocale } from '@/lib/i18n/useLocale';
import { useViewer } from '@/lib/session/useOverview';

import { ChallengeForm } from '../components/ChallengeForm';

export function NewChallengeScreen() {
  const { t } = useLocale();
  const title = t('challenges.new');
  if (!useViewer().hasParentRights) return <UnavailableFrame title={title} />;
  return (
    <PremiumGate title={title}>
      <ChallengeForm />
    </PremiumGate>
  );
}
