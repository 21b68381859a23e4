import { deletionEndpoints, deletionRefusals } from '@kaurimi/core/api/deletion';
import { memberRefusals } from '@kaurimi/core/api/members';
import { findSuccessorParent, isFamilyOwner } from '@kaurimi/core/rules/members';

import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTextRow } from '@/components/ui/IconTextRow';
import { useLocale } from '@/lib/i18n/useLocale';
import { useHome } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { DeletionFrame } from '../components/DeletionFrame';

export function DeleteAccountScreen() {
  const { t } = useLocale();
  const { user, overview } = useHome();
  const navigation = useAppNavigation();
  const title = t('settings.deleteAccount.title');
  const successor = overview && findSuccessorParent(overview.members, overview.viewer.id);

  if (!user) {
    return (
      <ScreenFrame title={title}>
        <EmptyState
          icon="mail"
          title={t('settings.deleteAccount.signInFirst')}
          message={t(deletionRefusals.emailSignInRequired.messageKey)}
        />
      </ScreenFrame>
    );
  }
  if (overview?.viewer.hasParentRights && !successor) {
    return (
      <ScreenFrame title={title} subtitle={user.email}>
        <EmptyState
          icon="people"
          tone="warning"
          title={t('settings.deleteAccount.onlyParent')}
          message={t(memberRefusals.lastParent.messageKey)}
          action={{
            label: t('settings.deleteAccount.withFamily'),
            variant: 'outlineDanger',
            onPress: () => navigation.navigate('DeleteFamily'),
          }}
        />
      </ScreenFrame>
    );
  }
  return (
    <DeletionFrame title={title} subtitle={user.email} endpoint={deletionEndpoints.deleteAccount}>
      <IconTextRow icon="log-out" tone="danger" text={t('settings.deleteAccount.access')} />
      <IconTextRow icon="trash" tone="danger" text={t('settings.deleteAccount.personalData')} />
      {overview && overview.viewer.role !== 'child' && (
        <IconTextRow icon="wallet" tone="danger" text={t('settings.deleteAccount.membership')} />
      )}
      {successor && isFamilyOwner(overview.family, overview.viewer) && (
        <IconTextRow icon="key" text={t('settings.deleteAccount.ownership', { name: successor.name })} />
      )}
    </DeletionFrame>
  );
}
