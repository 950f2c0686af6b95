import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ScanPage, ScanTarget } from '@/lib/scan/pages';

export type DriveStackParams = {
  /** Without `folderId` the screen shows the root folder. `name` is shown while it loads. */
  Folder: { folderId: string; name?: string } | undefined;
};

export type TabParams = {
  Drive: NavigatorScreenParams<DriveStackParams> | undefined;
  Chats: undefined;
  Hubs: undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Search: { folderId?: string } | undefined;
  Trash: undefined;
  /** With `citation`, the cited sentence is highlighted and the message's sources can be browsed. */
  Preview: { fileId: string; page?: number; citation?: { messageId: string; citationId: string } };
  /** Without `chatId`, the first message creates the chat. */
  Chat: { chatId?: string; hubId?: string; attachmentFileIds?: string[] };
  WebPage: { url: string; title: string };
  HubDetail: { hubId: string };
  /** With `pages`, an unsaved scan continues. */
  Scan: ScanTarget & { pages?: ScanPage[] };
  Settings: undefined;
  Hosting: undefined;
  DataDeletion: undefined;
  ShareLinks: undefined;
  ShareSheet: {
    targetType: 'file' | 'folder' | 'answer';
    targetId: string;
    name: string;
    mimeType?: string;
  };
  DrivePickerSheet: undefined;
  UploadsSheet: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
