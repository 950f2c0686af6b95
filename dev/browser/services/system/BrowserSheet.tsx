import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/hooks/theme';
import type { SheetFrameProps } from '@/lib/services/system/types';

export const browserSheetOptions: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  contentStyle: { backgroundColor: 'transparent' },
};

export function BrowserSheetFrame({ size, children }: SheetFrameProps): ReactElement {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + 10;
  const navigation = useNavigation();
  return (
    <View style={[styles.container, { paddingTop }]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => navigation.goBack()}
        style={styles.scrim}
      />
      <View role="dialog" style={[styles.sheet, size === 'full' && styles.fullSheet]}>
        <View style={styles.grabber} />
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: 32,
    borderTopRightRadius: 32,
    backgroundColor: palette.sheetBackground,
  },
  fullSheet: { flex: 1 },
  grabber: {
    position: 'absolute',
    top: 7,
    alignSelf: 'center',
    width: 38,
    height: 5,
    borderRadius: 3,
    opacity: 0.4,
    backgroundColor: palette.mutedForeground,
  },
}));
