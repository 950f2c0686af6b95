import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsButton } from '@/components/SettingsButton';
import { LargeHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export function FolderScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <LargeHeader title={t('common.drive')}>
        <SettingsButton />
      </LargeHeader>
    </Screen>
  );
}
