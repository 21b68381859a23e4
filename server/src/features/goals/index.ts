import type { Feature } from '../types';

export const goalsFeature: Feature = { routes: [] };
