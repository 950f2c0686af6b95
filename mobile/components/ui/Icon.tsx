import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour outside the palette, such as that of a file type. It overrides `color`. */
  tint?: string;
}

export function Icon({ name, size = 22, color = 'foreground', tint }: IconProps): ReactElement {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={tint ?? palette[color]} />;
}
