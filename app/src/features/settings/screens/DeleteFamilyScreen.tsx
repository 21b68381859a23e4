import { DELETION_DEADLINE_DAYS, deletionEndpoints } from '@kaurimi/core/api/deletion';
import { isFamilyOwner } from '@kaurimi/core/rules/members';

import { UnavailableFrame } from '@/components/layout/UnavailableFrame';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { IconTextRow } from '@/components/ui/IconTextRow';
import { useCsvExport } from '@/features/history/csv/useCsvExport';
import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';

import { DeletionFrame } from '../components/DeletionFrame';

export function DeleteFamilyScreen() {
  const { t } = useLocale();
  const { family, viewer, members } = useOverview();
  const csvExport = useCsvExport();
  if (!viewer.hasParentRights) return <UnavailableFrame title={t('settings.deleteFamily.title')} />;

  const owner = members.find((member) => isFamilyOwner(family, member)) ?? viewer;
  const ownerText =
    owner.id === viewer.id
      ? t('settings.deleteFamily.ownAccount')
      : t('settings.deleteFamily.ownerAccount', { name: owner.name });
  return (
    <DeletionFrame
      title={t('settings.deleteFamily.title')}
      subtitle={family.name}
      endpoint={deletionEndpoints.deleteFamily}
    >
      <IconTextRow icon="log-out" tone="danger" text={t('settings.deleteFamily.access')} />
      <IconTextRow
        icon="trash"
        tone="danger"
        text={t('settings.deleteFamily.records', { days: DELETION_DEADLINE_DAYS })}
      />
      <IconTextRow icon="person-remove" tone="danger" text={ownerText} />
      {family.plan === 'premium' && (
        <IconTextRow icon="star" tone="warning" text={t('settings.deleteFamily.subscription')} />
      )}
      <Button
        variant="outline"
        icon="download-outline"
        label={t('settings.deleteFamily.export')}
        isLoading={csvExport.isPending}
        onPress={() => csvExport.mutate({})}
      />
      <ErrorNotice error={csvExport.error} />
    </DeletionFrame>
  );
}
