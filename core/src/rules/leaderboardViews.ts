import type { Role } from '../api/members';

export const LEADERBOARD_VIEWS = ['coins', 'personalBest', 'followThrough', 'share'] as const;
export type LeaderboardView = (typeof LEADERBOARD_VIEWS)[number];

export const AVERAGE_WEEK_COUNT = 4;

interface BoardCandidate {
  role: Role;
  lifetimeEarned: number;
  /** null until a parent chooses. */
  isOnLeaderboard: boolean | null;
}

function countChildren(members: readonly Pick<BoardCandidate, 'role'>[]): number {
  return members.filter(({ role }) => role === 'child').length;
}

/** By default a parent is on the board only once they have earned, or when the family has no children. */
export function listBoardMembers<Member extends BoardCandidate>(members: readonly Member[]): Member[] {
  const hasChildren = countChildren(members) > 0;
  return members.filter(
    (member) =>
      member.isOnLeaderboard ?? (member.role !== 'parent' || member.lifetimeEarned > 0 || !hasChildren),
  );
}

/** The share of the work compares adults, so it needs two of them. */
export function listAvailableViews(boardMembers: readonly Pick<BoardCandidate, 'role'>[]): LeaderboardView[] {
  const adultCount = boardMembers.length - countChildren(boardMembers);
  return LEADERBOARD_VIEWS.filter((view) => view !== 'share' || adultCount >= 2);
}

/** `chosenView` is the parents' setting. It applies while that view is available. */
export function getDefaultView(
  boardMembers: readonly Pick<BoardCandidate, 'role'>[],
  chosenView: string | null,
): LeaderboardView {
  const availableViews = listAvailableViews(boardMembers);
  const availableChoice = availableViews.find((view) => view === chosenView);
  if (availableChoice) return availableChoice;
  const childCount = countChildren(boardMembers);
  if (childCount === 0 && availableViews.includes('share')) return 'share';
  return childCount > 1 ? 'coins' : 'personalBest';
}

export interface AverageComparison {
  /** Rounded up, so that reaching it means 100% or more. */
  averageCoins: number;
  /** Rounded down. null when the earlier weeks have no coins. */
  percentOfAverage: number | null;
}

export function compareWithAverage(coins: number, earlierWeekCoins: readonly number[]): AverageComparison {
  const totalCoins = earlierWeekCoins.reduce((sum, weekCoins) => sum + weekCoins, 0);
  if (totalCoins === 0) return { averageCoins: 0, percentOfAverage: null };
  const averageCoins = Math.ceil(totalCoins / earlierWeekCoins.length);
  return { averageCoins, percentOfAverage: Math.floor((coins * 100) / averageCoins) };
}

/** Rounded to one decimal. Equal parts get equal shares, so the shares may not sum to exactly 100. */
export function calculateSharePercent(coins: number, totalCoins: number): number {
  return totalCoins === 0 ? 0 : Math.round((coins * 1000) / totalCoins) / 10;
}

export function sumCoins(rows: readonly { coins: number }[]): number {
  return rows.reduce((sum, { coins }) => sum + coins, 0);
}
