import type { Feature } from '../types';

export const familyLinksFeature: Feature = { routes: [] };
