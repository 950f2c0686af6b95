import type { AccountServices } from './types';

export function createDeviceAccountServices(): AccountServices {
  return {};
}
