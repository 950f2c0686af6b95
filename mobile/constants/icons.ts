import type Ionicons from '@expo/vector-icons/Ionicons';

export type IconName = keyof typeof Ionicons.glyphMap;

/** The icons of actions that several menus offer. `symbol` is the name of an SF Symbol. */
export const MENU_ICONS = {
  star: { name: 'star-outline', symbol: 'star' },
  unstar: { name: 'star', symbol: 'star.slash' },
  rename: { name: 'pencil-outline', symbol: 'pencil' },
  move: { name: 'folder-open-outline', symbol: 'folder' },
  share: { name: 'share-outline', symbol: 'square.and.arrow.up' },
  hub: { name: 'library-outline', symbol: 'books.vertical' },
  assistant: { name: 'sparkles-outline', symbol: 'sparkles' },
  showInFolder: { name: 'arrow-forward-circle-outline', symbol: 'arrow.forward.circle' },
  select: { name: 'checkmark-circle-outline', symbol: 'checkmark.circle' },
  details: { name: 'information-circle-outline', symbol: 'info.circle' },
  trash: { name: 'trash-outline', symbol: 'trash' },
  offline: { name: 'cloud-offline-outline', symbol: 'icloud.slash' },
} satisfies Record<string, { name: IconName; symbol: string }>;
