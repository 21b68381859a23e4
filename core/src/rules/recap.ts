import type { CalendarDate } from './calendar';
import { calculateLongestStreakDays } from './streak';

export const HIGHLIGHT_TYPES = [
  'mostCoins',
  'mostImproved',
  'longestStreak',
  'bestSaver',
  'improved',
  'streak',
  'tasksDone',
  'coinsEarned',
] as const;
export type HighlightType = (typeof HIGHLIGHT_TYPES)[number];

const MIN_STREAK_DAYS = 2;

/** What one member did in one week. */
export interface WeekActivity {
  coins: number;
  previousWeekCoins: number;
  /** Includes tasks that still wait for approval. */
  taskCount: number;
  /** The dates on which those tasks were done. */
  workDates: CalendarDate[];
  /** The net amount that the member put into savings and goals. */
  savedCoins: number;
}

export interface Highlight {
  type: HighlightType;
  /** Days for a streak, tasks for `tasksDone`, and otherwise coins. */
  count: number;
}

export function hasActivity({ coins, taskCount }: WeekActivity): boolean {
  return coins > 0 || taskCount > 0;
}

/** 0 after a week with no coins, so that a first week or a return from holiday is not called an improvement. */
function getCoinIncrease({ coins, previousWeekCoins }: WeekActivity): number {
  return previousWeekCoins > 0 ? Math.max(0, coins - previousWeekCoins) : 0;
}

/** Relative to the member's own previous week, so that the youngest can have the highest. */
function getIncreaseRatio(activity: WeekActivity): number {
  return getCoinIncrease(activity) / (activity.previousWeekCoins || 1);
}

function getLongestStreakDays({ workDates }: WeekActivity): number {
  const streakDays = calculateLongestStreakDays(workDates, () => false);
  return streakDays >= MIN_STREAK_DAYS ? streakDays : 0;
}

/** Returns something true and good about an active member that compares them with nobody else. */
export function selectPersonalHighlight(activity: WeekActivity): Highlight {
  const candidates: Highlight[] = [
    { type: 'improved', count: getCoinIncrease(activity) },
    { type: 'streak', count: getLongestStreakDays(activity) },
    { type: 'tasksDone', count: activity.taskCount },
  ];
  return candidates.find(({ count }) => count > 0) ?? { type: 'coinsEarned', count: activity.coins };
}

function listAwardScores(activity: WeekActivity): (Highlight & { score: number })[] {
  const streakDays = getLongestStreakDays(activity);
  return [
    { type: 'mostCoins', count: activity.coins, score: activity.coins },
    { type: 'mostImproved', count: getCoinIncrease(activity), score: getIncreaseRatio(activity) },
    { type: 'longestStreak', count: streakDays, score: streakDays },
    { type: 'bestSaver', count: activity.savedCoins, score: activity.savedCoins },
  ];
}

/** Gives each active member the first award in which nobody beats them, or else a personal highlight. */
export function assignHighlights<Activity extends WeekActivity>(
  activities: readonly Activity[],
): (Activity & { highlight: Highlight })[] {
  const scoredActivities = activities
    .filter(hasActivity)
    .map((activity) => ({ activity, scores: listAwardScores(activity) }));
  const allScores = scoredActivities.flatMap(({ scores }) => scores);
  return scoredActivities.map(({ activity, scores }) => {
    const award = scores.find(
      ({ type, score }) =>
        score > 0 && !allScores.some((other) => other.type === type && other.score > score),
    );
    const { type, count } = award ?? selectPersonalHighlight(activity);
    return { ...activity, highlight: { type, count } };
  });
}
