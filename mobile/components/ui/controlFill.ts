import { createContext, use } from 'react';

import type { ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/theme';

/** A container provides the fill that makes controls visible on its own background. */
export const ControlFillContext = createContext<ColorName>('controlFill');

export function useControlFill(): string {
  return usePalette()[use(ControlFillContext)];
}
