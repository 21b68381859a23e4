import type { ApprovalRequest } from '@kaurimi/core/api/requests';
import { DAY_MS } from '@kaurimi/core/rules/duration';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useAccountScope } from '@/lib/session/accountScope';
import { useOverview } from '@/lib/session/useOverview';

import { loadRewardWatermark, saveRewardWatermark } from './rewardWatermark';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function useIsScreenVisible(): boolean {
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
  return useIsFocused() && isInForeground;
}

function getDecidedAtMs({ decidedAt, createdAt }: ApprovalRequest): number {
  return Date.parse(decidedAt ?? createdAt);
}

/**
 * The viewer's rewards that this device has not celebrated, newest first. They stay listed until they are
 * dismissed or the screen is hidden, and are never listed again after a restart.
 */
export function useNewRewards() {
  const { api } = useAccountScope();
  const { viewer, recentRewards } = useOverview();
  const isVisible = useIsScreenVisible();
  // Infinity hides every reward until the stored watermark has loaded.
  const [dismissedUntilMs, setDismissedUntilMs] = useState(Infinity);
  const [shownUntilMs, setShownUntilMs] = useState(0);
  const rewards = isVisible
    ? recentRewards.filter((reward) => getDecidedAtMs(reward) > dismissedUntilMs)
    : [];
  const dismissRewards = () => setDismissedUntilMs(shownUntilMs);

  const latestRewardMs = Math.max(...rewards.map(getDecidedAtMs));
  if (latestRewardMs > shownUntilMs) setShownUntilMs(latestRewardMs);
  if (!isVisible && shownUntilMs > dismissedUntilMs) dismissRewards();

  useEffect(() => {
    void loadRewardWatermark(viewer.id).then((storedMs) => {
      // A newly joined device celebrates the last day's rewards only.
      const watermarkMs = storedMs ?? api.getServerTime().getTime() - DAY_MS;
      setDismissedUntilMs(watermarkMs);
      setShownUntilMs(watermarkMs);
    });
  }, [api, viewer.id]);

  useEffect(() => {
    if (shownUntilMs > 0) saveRewardWatermark(viewer.id, shownUntilMs);
  }, [shownUntilMs, viewer.id]);

  return { rewards, dismissRewards };
}
