interface Standing {
  coins: number;
  pendingCoins: number;
  place: number | null;
}

interface PersonalProgress {
  coins: number;
  averageCoins: number;
  recordWeek: { coins: number } | null;
}

/** What a member can aim for next. `gap` is the number of coins still needed, or 0 when there is no target. */
export type NextTarget =
  | { type: 'behind' | 'awaitingApproval'; gap: number; place: number }
  | { type: 'firstCoins' | 'leading' | 'average' | 'record' | 'keepGoing'; gap: number };

/** Aims at the nearest place above `standing`. `standings` is sorted by place. */
export function getPlaceTarget(standings: readonly Standing[], standing: Standing): NextTarget {
  if (standing.place === 1) return { type: 'leading', gap: 0 };
  const expectedCoins = standing.coins + standing.pendingCoins;
  if (expectedCoins === 0) return { type: 'firstCoins', gap: 0 };
  const nextStanding = standings.filter(({ coins }) => coins > standing.coins).at(-1);
  if (nextStanding?.place && nextStanding.coins > expectedCoins) {
    return { type: 'behind', gap: nextStanding.coins - standing.coins, place: nextStanding.place };
  }
  const place = standings.filter(({ coins }) => coins > expectedCoins).length + 1;
  return { type: 'awaitingApproval', gap: 0, place };
}

/** Aims first at the member's own average, then at beating their record week. */
export function getPersonalTarget({ coins, averageCoins, recordWeek }: PersonalProgress): NextTarget {
  if (coins < averageCoins) return { type: 'average', gap: averageCoins - coins };
  if (recordWeek && coins <= recordWeek.coins) return { type: 'record', gap: recordWeek.coins - coins + 1 };
  return { type: 'keepGoing', gap: 0 };
}

/** Returns the smallest task that pays at least `gap`. With no gap or no such task, the best-paying one. */
export function selectTaskForGap<Task extends { reward: number }>(
  tasks: readonly Task[],
  gap: number,
): Task | undefined {
  const sortedTasks = [...tasks].sort((first, second) => first.reward - second.reward);
  return sortedTasks.find(({ reward }) => gap > 0 && reward >= gap) ?? sortedTasks.at(-1);
}
