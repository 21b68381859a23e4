import type { Feature } from '../types';

export const auditFeature: Feature = { routes: [] };
