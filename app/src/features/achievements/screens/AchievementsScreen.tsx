import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';
import type { ScreenProps } from '@/navigation/types';

import { BadgeCards } from '../components/BadgeCards';
import { RankCard } from '../components/RankCard';
import { StreakCard } from '../components/StreakCard';

export function AchievementsScreen({ route }: ScreenProps<'Achievements'>) {
  const { t } = useLocale();
  const { viewer, members } = useOverview();
  const memberId = route.params?.memberId ?? viewer.id;
  const member = members.find(({ id }) => id === memberId);
  return (
    <ScreenFrame title={t('navigation.links.Achievements')} subtitle={member?.name}>
      {member ? (
        <>
          <RankCard member={member} />
          <StreakCard streakDays={member.streakDays} />
          <BadgeCards memberId={member.id} />
        </>
      ) : (
        <EmptyState
          icon="search"
          title={t('achievements.missing.title')}
          message={t('achievements.missing.message')}
        />
      )}
    </ScreenFrame>
  );
}
