import type { Feature } from '../types';

export const historyFeature: Feature = { routes: [] };
