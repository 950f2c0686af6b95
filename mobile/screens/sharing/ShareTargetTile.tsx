import type { ReactElement } from 'react';

import { FileTypeTile } from '@/components/FileTypeTile';
import { IconTile } from '@/components/ui/IconTile';
import type { ShareLink } from '@/hooks/shareLinks';
import { getFileType } from '@/lib/fileTypes';

interface ShareTargetTileProps {
  targetType: ShareLink['targetType'];
  mimeType: string | null;
}

export function ShareTargetTile({ targetType, mimeType }: ShareTargetTileProps): ReactElement {
  if (targetType === 'answer') return <IconTile icon="sparkles" />;
  return <FileTypeTile fileType={targetType === 'folder' ? targetType : getFileType(mimeType)} />;
}
