import type { IconKey } from '@kaurimi/core/rules/icons';

/** A cash-out or purchase that is pending on the server or queued on this device. */
export interface HeldRequest {
  id: string;
  title: string;
  subtitle: string;
  /** null for a cash-out. */
  icon: IconKey | null;
  isUnsynced: boolean;
}
