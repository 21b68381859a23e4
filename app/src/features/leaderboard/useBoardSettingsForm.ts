import { leaderboardEndpoints, type LeaderboardSettings } from '@kaurimi/core/api/leaderboard';
import { listAvailableViews } from '@kaurimi/core/rules/leaderboardViews';
import { useState } from 'react';

import { useServerCall } from '@/lib/api/useServerCall';
import { useProfiles } from '@/lib/session/useOverview';
import { useGuardedMutation } from '@/lib/useGuardedMutation';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Holds and sends only what the parent changed, so that other members keep following the default rule. */
export function useBoardSettingsForm(settings: LeaderboardSettings) {
  const callServer = useServerCall();
  const navigation = useAppNavigation();
  const profiles = useProfiles();
  const [viewChange, setDefaultView] = useState<LeaderboardSettings['defaultView']>();
  const [memberChanges, setMemberChanges] = useState<LeaderboardSettings['members']>([]);

  const mutation = useGuardedMutation({
    mutationFn: () =>
      callServer(leaderboardEndpoints.updateSettings, {
        body: { defaultView: viewChange, members: memberChanges },
      }),
    onSuccess: () => navigation.goBack(),
  });

  function setIsOnBoard(memberId: string, isOnBoard: boolean): void {
    setMemberChanges((changes) => [
      ...changes.filter((change) => change.memberId !== memberId),
      { memberId, isOnBoard },
    ]);
  }

  const memberSettings = [...memberChanges, ...settings.members];
  const members = profiles.map((profile) => ({
    ...profile,
    isOnBoard: memberSettings.find(({ memberId }) => memberId === profile.id)?.isOnBoard ?? false,
  }));
  const views = listAvailableViews(members.filter(({ isOnBoard }) => isOnBoard));
  const selectedView = viewChange === undefined ? settings.defaultView : viewChange;
  return {
    members,
    setIsOnBoard,
    views,
    defaultView: views.find((view) => view === selectedView) ?? null,
    setDefaultView,
    isDirty: viewChange !== undefined || memberChanges.length > 0,
    mutation,
  };
}
