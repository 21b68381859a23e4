import type { Feature } from '../types';

export const planFeature: Feature = { routes: [] };
