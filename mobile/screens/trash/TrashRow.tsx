import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FileTypeTile } from '@/components/FileTypeTile';
import { MenuButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { MENU_ICONS } from '@/constants/icons';
import { useIsOnline } from '@/hooks/connectivity';
import { showDialog } from '@/hooks/dialogs';
import type { TrashActions } from '@/hooks/trash';
import { abbreviateName, type DriveItem, formatItemSize, getItemType } from '@/lib/drive/items';
import { computeDaysLeft } from '@/lib/drive/trash';
import { formatDate, joinDetails } from '@/lib/formatting';
import type { MenuAction } from '@/lib/services/system/types';

const EXPIRY_WARNING_DAYS = 3;

interface TrashRowProps {
  item: DriveItem;
  actions: TrashActions;
}

export function TrashRow({
  item,
  actions: { restoreEntry, purgeEntry },
}: TrashRowProps): ReactElement {
  const { t } = useTranslation();
  const isDisabled = !useIsOnline();
  const { name } = item;
  const trashedAt = item.trashedAt ?? item.modifiedAt;
  const daysLeft = computeDaysLeft(trashedAt);
  const daysLeftLabel = t('drive.trash.daysLeft', { count: daysLeft });
  const menuActions: MenuAction[] = [
    {
      title: t('drive.trash.restore'),
      icon: { name: 'arrow-undo-outline', symbol: 'arrow.uturn.backward' },
      isDisabled,
      onSelect: () => void restoreEntry(item),
    },
    {
      title: t('drive.trash.purge'),
      icon: MENU_ICONS.trash,
      isDestructive: true,
      isDisabled,
      onSelect: () => void purgeEntry(item),
    },
  ];
  const offerRestore = async (): Promise<void> => {
    const isConfirmed = await showDialog({
      title: t('drive.trash.restoreTitle', { name: abbreviateName(name) }),
      message: t('drive.trash.restoreMessage'),
      confirmLabel: t('drive.trash.restore'),
    });
    if (isConfirmed) await restoreEntry(item);
  };
  return (
    <ListRow
      leading={<FileTypeTile fileType={getItemType(item)} />}
      title={name}
      subtitle={t('drive.trash.deletedOn', { date: formatDate(trashedAt) })}
      stateLabel={daysLeftLabel}
      controls={
        <MenuButton
          label={t('drive.actions.label', { name })}
          color="mutedForeground"
          actions={menuActions}
        />
      }
      longPressActions={menuActions}
      onPress={() => void offerRestore()}
    >
      <Text
        variant="caption"
        color={daysLeft <= EXPIRY_WARNING_DAYS ? 'warning' : 'mutedForeground'}
      >
        {joinDetails(daysLeftLabel, formatItemSize(item))}
      </Text>
    </ListRow>
  );
}
