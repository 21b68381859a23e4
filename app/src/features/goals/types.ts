import type { Goal } from '@kaurimi/core/api/goals';
import type { Member } from '@kaurimi/core/api/members';

export interface GoalSaverProps {
  goal: Goal;
  /** The member whose coins move: the viewer, or the child that a parent acts for. */
  saver: Member;
}

export interface GoalSheetProps extends GoalSaverProps {
  onClose(): void;
}
