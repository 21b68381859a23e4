import type { Feature } from '../types';

export const savingsFeature: Feature = { routes: [] };
