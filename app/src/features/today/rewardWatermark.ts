import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { logError } from '@/lib/log';

const watermarkSchema = z.object({ version: z.literal(1), decidedAtMs: z.number() });

function getStorageKey(memberId: string): string {
  return `kaurimi:rewardWatermark:${memberId}`;
}

/** Returns the approval time of the latest reward that this device has celebrated, or null if there is none. */
export async function loadRewardWatermark(memberId: string): Promise<number | null> {
  try {
    const json = await AsyncStorage.getItem(getStorageKey(memberId));
    return json === null ? null : watermarkSchema.parse(JSON.parse(json)).decidedAtMs;
  } catch (error) {
    logError('Reading the reward watermark', error);
    return null;
  }
}

export function saveRewardWatermark(memberId: string, decidedAtMs: number): void {
  const watermark: z.infer<typeof watermarkSchema> = { version: 1, decidedAtMs };
  AsyncStorage.setItem(getStorageKey(memberId), JSON.stringify(watermark)).catch((error) =>
    logError('Storing the reward watermark', error),
  );
}
