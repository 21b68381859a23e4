import type { IssuedFamilyLink } from '@kaurimi/core/api/familyLinks';
import { useState } from 'react';

import { UnavailableFrame } from '@/components/layout/UnavailableFrame';
import { PremiumGate } from '@/features/plan/components/PremiumGate';
import { useLocale } from '@/lib/i18n/useLocale';
import { useViewer } from '@/lib/session/useOverview';

import { LinkCodeFrame } from '../components/LinkCodeFrame';
import { NewLinkForm } from '../components/NewLinkForm';

export function NewFamilyLinkScreen() {
  const { t } = useLocale();
  const [issuedLink, setIssuedLink] = useState<IssuedFamilyLink | null>(null);
  const title = t('familyLinks.new');
  if (!useViewer().hasParentRights) return <UnavailableFrame title={title} />;
  return (
    <PremiumGate title={title}>
      {issuedLink ? <LinkCodeFrame link={issuedLink} /> : <NewLinkForm onCreated={setIssuedLink} />}
    </PremiumGate>
  );
}
