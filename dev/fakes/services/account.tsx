import type { AccountServices } from '@/lib/services/account/types';

export type FakeAccountServices = AccountServices;

export function createFakeAccountServices(): FakeAccountServices {
  return { openAuthSession: async () => null };
}
