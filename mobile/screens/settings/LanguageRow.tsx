import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormRow } from '@/components/ui/FormGroup';
import { setLanguagePreference, useLanguagePreference } from '@/hooks/language';
import { useServices } from '@/hooks/services';
import { LANGUAGES } from '@/locales';

const PREFERENCES = ['system', ...LANGUAGES] as const;

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const { Menu } = useServices();
  const currentPreference = useLanguagePreference();
  const actions = PREFERENCES.map((preference) => ({
    title: t(`account.settings.languages.${preference}`),
    isSelected: preference === currentPreference,
    onSelect: () => setLanguagePreference(preference),
  }));
  return (
    <Menu trigger="press" label={t('account.settings.language')} actions={actions}>
      <FormRow
        icon="language-outline"
        label={t('account.settings.language')}
        value={t(`account.settings.languages.${currentPreference}`)}
        trailingIcon="chevron-expand"
      />
    </Menu>
  );
}
