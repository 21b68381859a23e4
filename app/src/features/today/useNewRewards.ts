import type { ApprovalRequest } from '@kaurimi/core/api/requests';
import { DAY_MS } from '@kaurimi/core/rules/duration';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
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
 * dismissed or the screen loses focus, and are never listed again after a restart.
 */
export function useNewRewards() {
  const navigation = useNavigation();
  const { api } = useAccountScope();
  const { viewer, recentRewards } = useOverview();
  const isVisible = useIsScreenVisible();
  // Infinity hides every reward until the stored value has loaded.
  const [watermarkMs, setWatermarkMs] = useState(Infinity);
  const rewards = isVisible ? recentRewards.filter((reward) => getDecidedAtMs(reward) > watermarkMs) : [];
  const latestShownMs = Math.max(watermarkMs, ...rewards.map(getDecidedAtMs));
  const dismissRewards = useCallback(() => setWatermarkMs(latestShownMs), [latestShownMs]);

  useEffect(() => {
    // A newly joined device celebrates the last day's rewards only.
    void loadRewardWatermark(viewer.id).then((storedMs) =>
      setWatermarkMs(storedMs ?? api.getServerTime().getTime() - DAY_MS),
    );
  }, [api, viewer.id]);

  useEffect(() => {
    if (Number.isFinite(latestShownMs)) saveRewardWatermark(viewer.id, latestShownMs);
  }, [latestShownMs, viewer.id]);

  useEffect(() => navigation.addListener('blur', dismissRewards), [dismissRewards, navigation]);

  return { rewards, dismissRewards };
}
