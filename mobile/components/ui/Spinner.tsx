import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/theme';

export function Spinner({ color = 'mutedForeground' }: { color?: ColorName }): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} color={usePalette()[color]} />;
}
