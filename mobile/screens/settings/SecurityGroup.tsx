import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormGroup, FormRow } from '@/components/ui/FormGroup';
import { useOpenAccountPage } from '@/hooks/accountPage';
import type { Profile } from '@/hooks/profile';
import { formatNumber } from '@/lib/formatting';

export function SecurityGroup({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const openAccountPage = useOpenAccountPage();
  const { passkeyCount, twoFactorEnabled } = profile;
  return (
    <FormGroup>
      <FormRow
        icon="finger-print"
        label={t('account.settings.passkeys')}
        value={passkeyCount > 0 ? formatNumber(passkeyCount) : t('account.settings.noPasskeys')}
        trailingIcon="open-outline"
        onPress={() => openAccountPage('/account/passkeys')}
      />
      <FormRow
        icon="shield-checkmark-outline"
        label={t('account.settings.twoFactor')}
        value={t(twoFactorEnabled ? 'account.settings.on' : 'account.settings.off')}
        trailingIcon="open-outline"
        onPress={() => openAccountPage('/account/two-factor')}
      />
      <FormRow
        icon="person-circle-outline"
        label={t('account.settings.accountPage')}
        description={t('account.settings.accountPageDetails')}
        trailingIcon="open-outline"
        onPress={() => openAccountPage('/account')}
      />
    </FormGroup>
  );
}
