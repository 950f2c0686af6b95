import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { usePalette } from '@/hooks/theme';
import type { DriveStackParams, TabParams } from '@/lib/routes';
import { ChatsScreen } from '@/screens/chats/ChatsScreen';
import { FolderScreen } from '@/screens/drive/FolderScreen';
import { HubsScreen } from '@/screens/hubs/HubsScreen';

const TAB_BAR_HEIGHT = 56;

const Tabs = createBottomTabNavigator<TabParams>();
const DriveStack = createNativeStackNavigator<DriveStackParams>();

function DriveNavigator(): ReactElement {
  return (
    <DriveStack.Navigator screenOptions={{ headerShown: false }}>
      <DriveStack.Screen name="Folder" component={FolderScreen} />
    </DriveStack.Navigator>
  );
}

function buildTabOptions(
  title: string,
  icon: 'folder' | 'chatbubble-ellipses' | 'library',
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={25} tint={color} />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const height = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: palette.mutedForeground,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height },
      }}
    >
      <Tabs.Screen
        name="Drive"
        component={DriveNavigator}
        options={buildTabOptions(t('common.drive'), 'folder')}
      />
      <Tabs.Screen
        name="Chats"
        component={ChatsScreen}
        options={buildTabOptions(t('common.chats'), 'chatbubble-ellipses')}
      />
      <Tabs.Screen
        name="Hubs"
        component={HubsScreen}
        options={buildTabOptions(t('common.hubs'), 'library')}
      />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({ label: { fontSize: 11, lineHeight: 14 } });
