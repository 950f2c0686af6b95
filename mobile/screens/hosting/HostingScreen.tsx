import type { ReactElement } from 'react';

import { SkeletonRows } from '@/components/ui/Skeleton';

export function HostingScreen(): ReactElement {
  return <SkeletonRows />;
}
