import type { Feature } from '../types';

export const transfersFeature: Feature = { routes: [] };
