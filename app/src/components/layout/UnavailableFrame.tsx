import { EmptyState } from '@/components/ui/EmptyState';
import { useLocale } from '@/lib/i18n/useLocale';
import { useViewer } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { ScreenFrame } from './ScreenFrame';

/** Replaces a screen whose record was removed, or that needs parent rights the viewer lacks. */
export function UnavailableFrame({ title }: { title: string }) {
  const { t } = useLocale();
  const { hasParentRights } = useViewer();
  const navigation = useAppNavigation();
  return (
    <ScreenFrame title={title}>
      <EmptyState
        icon={hasParentRights ? 'search' : 'lock-closed'}
        title={t('common.unavailable.title')}
        message={t(hasParentRights ? 'refusals.notFound' : 'refusals.parentRequired')}
        action={{ label: t('common.unavailable.action'), onPress: navigation.goBack }}
      />
    </ScreenFrame>
  );
}
