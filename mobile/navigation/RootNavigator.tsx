import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ControlFillContext } from '@/components/ui/controlFill';
import { useServices } from '@/hooks/services';
import { usePalette } from '@/hooks/theme';
import type { RootStackParams } from '@/lib/routes';
import type { SheetFrameProps } from '@/lib/services/system/types';
import { ChatScreen } from '@/screens/chat/ChatScreen';
import { DataDeletionScreen } from '@/screens/deletion/DataDeletionScreen';
import { DrivePickerSheet } from '@/screens/drive/DrivePickerSheet';
import { HostingScreen } from '@/screens/hosting/HostingScreen';
import { HubDetailScreen } from '@/screens/hubs/HubDetailScreen';
import { PreviewScreen } from '@/screens/preview/PreviewScreen';
import { WebPageScreen } from '@/screens/preview/WebPageScreen';
import { ScanScreen } from '@/screens/scan/ScanScreen';
import { SearchScreen } from '@/screens/search/SearchScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { ShareLinksScreen } from '@/screens/sharing/ShareLinksScreen';
import { ShareSheet } from '@/screens/sharing/ShareSheet';
import { TrashScreen } from '@/screens/trash/TrashScreen';
import { UploadsSheet } from '@/screens/uploads/UploadsSheet';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

function SheetLayout({ size, children }: SheetFrameProps): ReactElement {
  const { SheetFrame } = useServices();
  return (
    <ControlFillContext value="surface">
      <SheetFrame size={size}>{children}</SheetFrame>
    </ControlFillContext>
  );
}

export function RootNavigator(): ReactElement {
  const { sheetOptions } = useServices();
  const contentStyle = { backgroundColor: usePalette().sheetBackground };
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Search" component={SearchScreen} options={{ animation: 'fade' }} />
      <Stack.Screen name="Trash" component={TrashScreen} />
      <Stack.Screen name="Preview" component={PreviewScreen} />
      <Stack.Screen name="Chat" component={ChatScreen} />
      <Stack.Screen name="HubDetail" component={HubDetailScreen} />
      <Stack.Screen name="Hosting" component={HostingScreen} />
      <Stack.Screen name="DataDeletion" component={DataDeletionScreen} />
      <Stack.Screen name="ShareLinks" component={ShareLinksScreen} />
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}>
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Scan" component={ScanScreen} />
        <Stack.Screen name="WebPage" component={WebPageScreen} />
      </Stack.Group>
      <Stack.Group
        screenOptions={{ contentStyle, ...sheetOptions.compact }}
        screenLayout={({ children }) => <SheetLayout size="compact">{children}</SheetLayout>}
      >
        <Stack.Screen name="ShareSheet" component={ShareSheet} />
      </Stack.Group>
      <Stack.Group
        screenOptions={{ contentStyle, ...sheetOptions.full }}
        screenLayout={({ children }) => <SheetLayout size="full">{children}</SheetLayout>}
      >
        <Stack.Screen name="DrivePickerSheet" component={DrivePickerSheet} />
        <Stack.Screen name="UploadsSheet" component={UploadsSheet} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
