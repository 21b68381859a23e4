import type { Feature } from '../types';

export const billsFeature: Feature = { routes: [] };
