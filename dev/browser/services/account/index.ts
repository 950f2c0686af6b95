import type { AccountServices } from '@/lib/services/account/types';

export function createBrowserAccountServices(): AccountServices {
  return {};
}
