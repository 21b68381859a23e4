import type { Feature } from '../types';

export const deletionFeature: Feature = { routes: [] };
