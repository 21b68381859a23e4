import { refusalBodySchema } from '@kaurimi/core/api/refusals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { logError } from '@/lib/log';

export const ACTION_FORMAT_VERSION = 1;

const storedActionSchema = z.object({
  version: z.literal(ACTION_FORMAT_VERSION),
  /** Also the idempotency key. */
  id: z.string(),
  sequence: z.number(),
  method: z.enum(['GET', 'POST', 'PUT', 'PATCH', 'DELETE']),
  path: z.string(),
  input: z
    .object({ params: z.record(z.string(), z.unknown()), query: z.unknown(), body: z.unknown() })
    .partial(),
  /** Localized text that names the action to the user. */
  label: z.string(),
  /** The label of each item of a batch, by item id. */
  itemLabels: z.record(z.string(), z.string()).optional(),
  /** Uploaded before the request is sent. */
  photo: z.object({ id: z.string(), uri: z.string() }).nullable(),
  refusal: refusalBodySchema.nullable(),
});
export type StoredAction = z.infer<typeof storedActionSchema>;

/** Stores each action under its own key, so one failed write or unreadable entry affects no other action. */
export function createActionStorage(ownerId: string) {
  const keyPrefix = `kaurimi:action:${ownerId}:`;
  return {
    async loadAll(): Promise<StoredAction[]> {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
      const actions: StoredAction[] = [];
      for (const [key, json] of await AsyncStorage.multiGet(keys)) {
        try {
          actions.push(storedActionSchema.parse(JSON.parse(json ?? '')));
        } catch (error) {
          logError(`Reading the stored action at key=${key}`, error);
        }
      }
      return actions.sort((first, second) => first.sequence - second.sequence);
    },
    save: (action: StoredAction) =>
      AsyncStorage.setItem(keyPrefix + action.id, JSON.stringify(storedActionSchema.parse(action))),
    remove: (actionId: string) => AsyncStorage.removeItem(keyPrefix + actionId),
  };
}

export type ActionStorage = ReturnType<typeof createActionStorage>;
