import type { Feature } from '../types';

export const challengesFeature: Feature = { routes: [] };
