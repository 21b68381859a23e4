import type { Language } from '@kaurimi/core/i18n/languages';
import type { CalendarDate } from '@kaurimi/core/rules/calendar';
import type { Logger } from 'pino';

import type { DatabaseAccess, Statement } from '../db/connection';
import type { FamilyRow, MemberRow } from '../db/tables';
import type { ServerServices } from '../services/types';
import type { Settings } from '../settings';

export interface BaseContext extends DatabaseAccess {
  services: ServerServices;
  settings: Settings;
  log: Logger;
  /** Read once from `services.clock`. Never use `new Date()` or SQL `now()` instead. */
  now: Date;
  nowIso: string;
}

export interface TransactionContext extends BaseContext {
  /** Sends a statement without waiting for it. Later queries see its effect, and a failure aborts the commit. */
  pipelineStatement(statement: Statement<unknown>, values: unknown[]): void;
  /** The families whose devices receive a live update after the commit. */
  changedFamilyIds: Set<string>;
}

export interface FamilyState {
  family: FamilyRow;
  /** Current members, oldest first. The ledger updates these rows in memory as it posts. */
  members: MemberRow[];
  /** Also includes removed members, whom history still names. */
  allMembers: MemberRow[];
  /** When false, an approval skips its challenge query. */
  hasWinnableChallenge: boolean;
  /** The date of `now` in the family's time zone. */
  today: CalendarDate;
}

/** The stored part of a FamilyState. */
export type FamilySnapshot = Pick<FamilyState, 'family' | 'allMembers' | 'hasWinnableChallenge'>;

export interface SessionRecord {
  id: string;
  userId: string | null;
  email: string | null;
  memberId: string | null;
  familyId: string | null;
  language: Language;
  lastUsedAt: string;
  pinUnlockedUntil: string | null;
  /** Loaded with the session on routes that take no lock, which saves them a round trip. */
  familySnapshot?: FamilySnapshot | null;
}

interface RequestState {
  /** The language of text in the reply: the Accept-Language header, or else the caller's setting. */
  language: Language;
}

interface SessionState extends RequestState {
  session: SessionRecord;
}

interface MemberState extends SessionState, FamilyState {
  /** The calling member. The same object as its entry in `members`. */
  viewer: MemberRow;
}

export type PublicContext = BaseContext & RequestState;
export type SessionContext = BaseContext & SessionState;
export type FamilyContext = BaseContext & FamilyState;
export type MemberContext = BaseContext & MemberState;

export type PublicWriteContext = TransactionContext & RequestState;
export type SessionWriteContext = TransactionContext & SessionState;
/** A transaction that holds the family's row lock, with state read after the lock was taken. */
export type FamilyWriteContext = TransactionContext & FamilyState;
export type MemberWriteContext = TransactionContext & MemberState;
