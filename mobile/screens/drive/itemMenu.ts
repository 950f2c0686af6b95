import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MENU_ICONS } from '@/constants/icons';
import { useIsOnline } from '@/hooks/connectivity';
import { useCreateHub } from '@/hooks/hubs';
import { useItemActions } from '@/hooks/itemActions';
import { buildDetailsAction } from '@/hooks/itemDetails';
import { validateAttachment } from '@/lib/chat/attachments';
import type { DriveItem } from '@/lib/drive/items';
import { i18n } from '@/lib/i18n';
import type { MenuAction } from '@/lib/services/system/types';

interface ItemMenuOptions {
  /** Adds "Select". */
  onSelect?: () => void;
  /** Adds "Show in folder". */
  onShowInFolder?: () => void;
  onDelete?: () => void;
}

/** Returns the entry that says why other entries of a menu are disabled. */
export function buildOfflineNotice(): MenuAction {
  return {
    title: i18n.t('drive.actions.needsConnection'),
    icon: MENU_ICONS.offline,
    isDisabled: true,
    onSelect: () => undefined,
  };
}

function useAssistantActions(): (item: DriveItem) => MenuAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { mutate: createHub } = useCreateHub();
  const askAction = { title: t('drive.actions.askAssistant'), icon: MENU_ICONS.assistant };
  return (item) => {
    const { id } = item;
    if (item.kind === 'file') {
      if (validateAttachment(item) !== null) return [];
      return [
        { ...askAction, onSelect: () => navigation.navigate('Chat', { attachmentFileIds: [id] }) },
      ];
    }
    if (!item.isHub) {
      return [
        {
          title: t('drive.actions.makeHub'),
          icon: MENU_ICONS.hub,
          isDisabled: !isOnline,
          onSelect: () => createHub(id),
        },
      ];
    }
    // A hub has the id of its folder.
    return [
      { ...askAction, onSelect: () => navigation.navigate('Chat', { hubId: id }) },
      {
        title: t('drive.actions.openHub'),
        icon: MENU_ICONS.hub,
        onSelect: () => navigation.navigate('HubDetail', { hubId: id }),
      },
    ];
  };
}

/** Returns the function that builds the menu of a file or folder. */
export function useItemMenu(): (item: DriveItem, options: ItemMenuOptions) => MenuAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDisabled = !useIsOnline();
  const { setStarred, renameItem, moveItems, trashItems } = useItemActions();
  const buildAssistantActions = useAssistantActions();

  function shareItem(item: DriveItem): void {
    const mimeType = item.kind === 'file' ? item.mimeType : undefined;
    navigation.navigate('ShareSheet', {
      targetType: item.kind,
      targetId: item.id,
      name: item.name,
      mimeType,
    });
  }

  return (item, { onSelect, onShowInFolder, onDelete }) => {
    const starAction = item.starred ? 'unstar' : 'star';
    const actions: (MenuAction | undefined)[] = [
      isDisabled ? buildOfflineNotice() : undefined,
      ...buildAssistantActions(item),
      { title: t('drive.actions.share'), icon: MENU_ICONS.share, onSelect: () => shareItem(item) },
      {
        title: t(`drive.actions.${starAction}`),
        icon: MENU_ICONS[starAction],
        isDisabled,
        onSelect: () => void setStarred([item], !item.starred),
      },
      {
        title: t('common.rename'),
        icon: MENU_ICONS.rename,
        isDisabled,
        onSelect: () => void renameItem(item),
      },
      {
        title: t('drive.actions.move'),
        icon: MENU_ICONS.move,
        isDisabled,
        onSelect: () => void moveItems([item]),
      },
      buildDetailsAction(item),
      onShowInFolder && {
        title: t('drive.actions.showInFolder'),
        icon: MENU_ICONS.showInFolder,
        onSelect: onShowInFolder,
      },
      onSelect && {
        title: t('drive.actions.select'),
        icon: MENU_ICONS.select,
        isDisabled,
        onSelect,
      },
      {
        title: t('common.delete'),
        icon: MENU_ICONS.trash,
        isDestructive: true,
        isDisabled,
        onSelect: () => {
          onDelete?.();
          void trashItems([item]);
        },
      },
    ];
    return actions.filter((action) => action !== undefined);
  };
}
