import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemTile } from '@/components/ItemThumbnail';
import { MenuButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import type { DriveItem } from '@/lib/drive/items';
import { formatItemState, formatItemSubtitle, getItemWarning } from '@/lib/drive/itemStatus';
import type { MenuAction } from '@/lib/services/system/types';

import { CheckMark, ItemIndicators, WarningLine } from './ItemIndicators';

export interface ItemViewProps {
  item: DriveItem;
  /** Makes the item a checkbox. */
  isChecked?: boolean;
  /** Opened by the menu button and by a long press. */
  menuActions?: MenuAction[];
  onPress: () => void;
}

export function ItemRow({ item, isChecked, menuActions, onPress }: ItemViewProps): ReactElement {
  const { t } = useTranslation();
  const warning = getItemWarning(item);
  return (
    <ListRow
      leading={<ItemTile item={item} />}
      title={item.name}
      subtitle={formatItemSubtitle(item)}
      stateLabel={formatItemState(item)}
      indicators={
        <>
          <ItemIndicators item={item} />
          {isChecked !== undefined && <CheckMark isChecked={isChecked} />}
        </>
      }
      controls={
        menuActions && (
          <MenuButton
            label={t('drive.actions.label', { name: item.name })}
            color="mutedForeground"
            actions={menuActions}
          />
        )
      }
      isChecked={isChecked}
      longPressActions={menuActions}
      onPress={onPress}
    >
      {warning && <WarningLine warning={warning} />}
    </ListRow>
  );
}
