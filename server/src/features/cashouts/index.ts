import type { Feature } from '../types';

export const cashoutsFeature: Feature = { routes: [] };
