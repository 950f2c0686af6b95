import type { ReactElement } from 'react';

import { SkeletonRows } from '@/components/ui/Skeleton';

export function SettingsScreen(): ReactElement {
  return <SkeletonRows />;
}
