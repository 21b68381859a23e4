import { calculateAge, type CalendarDate } from './calendar';
import type { IconKey } from './icons';

export const AGE_GROUPS = ['under7', 'from7', 'from10', 'from13'] as const;
export type AgeGroup = (typeof AGE_GROUPS)[number];

export const PRESELECTED_STARTER_COUNT = 5;
const DAYS_PER_WEEK = 7;
const SCHOOL_DAYS = [1, 2, 3, 4, 5];

interface WeeklySchedule {
  recurrence: 'daily' | 'weekly';
  weekdays: number[];
}

const DAILY: WeeklySchedule = { recurrence: 'daily', weekdays: [] };
const ON_SCHOOL_DAYS: WeeklySchedule = { recurrence: 'daily', weekdays: SCHOOL_DAYS };
const WEEKLY: WeeklySchedule = { recurrence: 'weekly', weekdays: [] };

/** Each key is also the key of its title in `taskEditor.templates`. */
const TEMPLATES = {
  brushTeeth: { icon: 'toothbrush', reward: 1, ...DAILY },
  getDressed: { icon: 'shirt', reward: 1, ...DAILY },
  tidyToys: { icon: 'toy', reward: 1, ...DAILY },
  clearPlate: { icon: 'dishes', reward: 1, ...DAILY },
  waterPlants: { icon: 'plant', reward: 5, ...WEEKLY },
  pairSocks: { icon: 'laundry', reward: 5, ...WEEKLY },
  feedPet: { icon: 'cat', reward: 2, ...DAILY },
  makeBed: { icon: 'bed', reward: 1, ...DAILY },
  setTable: { icon: 'dishes', reward: 2, ...DAILY },
  read: { icon: 'book', reward: 2, ...DAILY },
  packBag: { icon: 'backpack', reward: 1, ...ON_SCHOOL_DAYS },
  tidyRoom: { icon: 'broom', reward: 10, ...WEEKLY },
  homework: { icon: 'homework', reward: 3, ...ON_SCHOOL_DAYS },
  washDishes: { icon: 'sponge', reward: 4, ...DAILY },
  takeOutTrash: { icon: 'trash', reward: 10, ...WEEKLY },
  foldLaundry: { icon: 'laundry', reward: 10, ...WEEKLY },
  cookMeal: { icon: 'cooking', reward: 25, ...WEEKLY },
  doLaundry: { icon: 'laundry', reward: 15, ...WEEKLY },
  cleanBathroom: { icon: 'bath', reward: 25, ...WEEKLY },
  buyGroceries: { icon: 'shopping', reward: 15, ...WEEKLY },
} satisfies Record<string, WeeklySchedule & { icon: IconKey; reward: number }>;

export type StarterTaskKey = keyof typeof TEMPLATES;

export interface StarterTask extends WeeklySchedule {
  key: StarterTaskKey;
  icon: IconKey;
  reward: number;
}

/** Those that suit every household come first. */
const KEYS_BY_AGE_GROUP: Record<AgeGroup, StarterTaskKey[]> = {
  under7: ['brushTeeth', 'getDressed', 'tidyToys', 'clearPlate', 'pairSocks', 'waterPlants', 'feedPet'],
  from7: ['makeBed', 'setTable', 'read', 'packBag', 'tidyRoom', 'waterPlants', 'feedPet'],
  from10: ['makeBed', 'homework', 'washDishes', 'tidyRoom', 'takeOutTrash', 'foldLaundry', 'feedPet'],
  from13: [
    'washDishes',
    'cookMeal',
    'doLaundry',
    'cleanBathroom',
    'takeOutTrash',
    'homework',
    'buyGroceries',
  ],
};

/** Without a birthday, returns the group of 7 to 9 years. */
export function getAgeGroup(birthday: CalendarDate | null, today: CalendarDate): AgeGroup {
  if (birthday === null) return 'from7';
  const age = calculateAge(birthday, today);
  if (age >= 13) return 'from13';
  if (age >= 10) return 'from10';
  return age >= 7 ? 'from7' : 'under7';
}

/** `rewardMultiplier` adapts the rewards to a family whose coins are worth little money. */
export function listStarterTasks(ageGroup: AgeGroup, rewardMultiplier = 1): StarterTask[] {
  return KEYS_BY_AGE_GROUP[ageGroup].map((key) => ({
    ...TEMPLATES[key],
    key,
    reward: TEMPLATES[key].reward * rewardMultiplier,
  }));
}

function countWeeklyOccurrences({ recurrence, weekdays }: WeeklySchedule): number {
  return recurrence === 'weekly' ? 1 : weekdays.length || DAYS_PER_WEEK;
}

/** Returns the coins that `tasks` pay in a week in which every occurrence is done. */
export function calculateWeeklyCoins(tasks: (WeeklySchedule & { reward: number })[]): number {
  return tasks.reduce((sum, task) => sum + task.reward * countWeeklyOccurrences(task), 0);
}
