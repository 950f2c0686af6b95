import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import logoSource from '@/assets/logo.svg';

export function Logo({ size }: { size: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Image
      source={logoSource}
      accessibilityLabel={t('common.appName')}
      style={{ width: size, height: size }}
    />
  );
}
