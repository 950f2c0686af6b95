import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useBackButton } from '@/hooks/backButton';

interface StepLayoutProps {
  title: string;
  subtitle: string;
  onBack: () => void;
  /** The buttons below `children`. */
  actions: ReactNode;
  children: ReactNode;
}

/** A step that follows the email step. */
export function StepLayout({
  title,
  subtitle,
  onBack,
  actions,
  children,
}: StepLayoutProps): ReactElement {
  const { t } = useTranslation();
  useBackButton(onBack);
  return (
    <View style={styles.step}>
      <IconButton variant="header" icon="chevron-back" label={t('common.back')} onPress={onBack} />
      <View style={styles.titles}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="mutedForeground">{subtitle}</Text>
      </View>
      {children}
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: 16, paddingTop: 8 },
  titles: { gap: 8, paddingVertical: 12 },
  actions: { gap: 10 },
});
