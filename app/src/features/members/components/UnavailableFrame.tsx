import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocale } from '@/lib/i18n/useLocale';
import { useViewer } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Replaces a parents' screen when the viewer has no parent rights or its record was removed. */
export function UnavailableFrame({ title }: { title: string }) {
  const { t } = useLocale();
  const { hasParentRights } = useViewer();
  const navigation = useAppNavigation();
  return (
    <ScreenFrame title={title}>
      <EmptyState
        icon={hasParentRights ? 'search' : 'lock-closed'}
        title={t('members.unavailable.title')}
        message={t(hasParentRights ? 'refusals.notFound' : 'refusals.parentRequired')}
        action={{ label: t('members.unavailable.action'), onPress: navigation.goBack }}
      />
    </ScreenFrame>
  );
}
