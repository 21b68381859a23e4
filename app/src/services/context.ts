import { createRequiredContext } from '@/lib/createRequiredContext';

import type { AppServices } from './types';

export const [ServicesContext, useServices] = createRequiredContext<AppServices>('ServicesContext');
