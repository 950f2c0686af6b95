import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

export function SettingsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      variant="header"
      icon="settings-outline"
      label={t('common.settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
