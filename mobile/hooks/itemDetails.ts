import { MENU_ICONS } from '@/constants/icons';
import type { DriveItem } from '@/lib/drive/items';
import { formatItemState, formatSizeAndDate, getProcessingLabel } from '@/lib/drive/itemStatus';
import { joinDetails } from '@/lib/formatting';
import { i18n } from '@/lib/i18n';
import type { MenuAction } from '@/lib/services/system/types';

import { showDialog } from './dialogs';

/** Returns the menu entry that shows the whole name, which rows and headers truncate. */
export function buildDetailsAction(item: DriveItem): MenuAction {
  return {
    title: i18n.t('drive.actions.details'),
    icon: MENU_ICONS.details,
    onSelect: () =>
      void showDialog({
        title: item.name,
        message: joinDetails(
          formatSizeAndDate(item),
          getProcessingLabel(item),
          formatItemState(item),
        ),
        confirmLabel: i18n.t('common.close'),
        cancelLabel: null,
      }),
  };
}
