import { useLocale } from '@/lib/i18n/useLocale';
import { useProfiles } from '@/lib/session/useOverview';

/** Names who receives a challenge's reward in this family. */
export function useRewardLabel(): string {
  const { t } = useLocale();
  const hasChildren = useProfiles().some(({ role }) => role === 'child');
  return t(hasChildren ? 'challenges.rewardPerChild' : 'challenges.rewardPerEarner');
}
