import type { ReactElement } from 'react';

import { SkeletonRows } from '@/components/ui/Skeleton';

export function DrivePickerSheet(): ReactElement {
  return <SkeletonRows />;
}
