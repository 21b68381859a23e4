import type { RequestRefType, RequestStatus, RequestType } from '@kaurimi/core/api/requests';
import type { IconKey } from '@kaurimi/core/rules/icons';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

import { buildSelectList } from '../../db/connection';

export interface RequestTable {
  id: string;
  sequence: GeneratedAlways<number>;
  familyId: string;
  memberId: string;
  type: RequestType;
  refType: RequestRefType | null;
  refId: string | null;
  coins: number;
  title: string;
  icon: IconKey | null;
  photoId: string | null;
  status: Generated<RequestStatus>;
  /** The member who filed it. null for a gift from a relative. */
  createdBy: string | null;
  createdAt: string;
  decidedBy: string | null;
  decidedAt: string | null;
  decisionNote: string | null;
  /** The ledger cause key of the latest approval. Exceeds 1 only after an undo. */
  approvalCount: Generated<number>;
  occurrenceDate: string | null;
  doneAt: string | null;
  workDate: string | null;
  isBackdated: Generated<boolean>;
  /** Non-null only on approved completions: the family-local date of the approval. */
  approvedOn: string | null;
  paidCoins: number | null;
  savePercent: number | null;
  coinRateScaled: number | null;
  senderName: string | null;
  message: string | null;
}

declare module '../../db/tables' {
  interface Tables {
    requests: RequestTable;
  }
}

export type RequestRow = Selectable<RequestTable>;

export const REQUEST_COLUMNS = buildSelectList<RequestRow>('requests', [
  'id',
  'sequence',
  'familyId',
  'memberId',
  'type',
  'refType',
  'refId',
  'coins',
  'title',
  'icon',
  'photoId',
  'status',
  'createdBy',
  'createdAt',
  'decidedBy',
  'decidedAt',
  'decisionNote',
  'approvalCount',
  'occurrenceDate',
  'doneAt',
  'workDate',
  'isBackdated',
  'approvedOn',
  'paidCoins',
  'savePercent',
  'coinRateScaled',
  'senderName',
  'message',
]);
