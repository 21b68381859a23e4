import type { Feature } from '../types';

export const allowancesFeature: Feature = { routes: [] };
