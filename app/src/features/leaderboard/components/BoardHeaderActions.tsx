import { IconButton } from '@/components/ui/IconButton';
import { useLocale } from '@/lib/i18n/useLocale';
import { useViewer } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function BoardHeaderActions() {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { hasParentRights } = useViewer();
  return (
    <>
      <IconButton
        icon="calendar-outline"
        label={t('leaderboard.history.title')}
        onPress={() => navigation.navigate('LeaderboardHistory')}
      />
      {hasParentRights && (
        <IconButton
          icon="options-outline"
          label={t('leaderboard.settings.title')}
          onPress={() => navigation.navigate('LeaderboardSettings')}
        />
      )}
    </>
  );
}
