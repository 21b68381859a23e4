import type { Feature } from '../types';

export const leaderboardFeature: Feature = { routes: [] };
