import type { Services } from '@/lib/services/types';

import { createRequiredContext } from './requiredContext';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
