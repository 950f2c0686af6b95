import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { GUTTER } from '@/constants/theme';

/** Returns to the previous step, whereas `BackButton` would leave the scan. */
export function StepBackButton(props: { onPress: () => void; isDisabled?: boolean }): ReactElement {
  const { t } = useTranslation();
  return <IconButton variant="header" icon="chevron-back" label={t('common.back')} {...props} />;
}

/** A row of controls that clears the home indicator. */
export function StepFooter({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, GUTTER);
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 8,
  },
});
