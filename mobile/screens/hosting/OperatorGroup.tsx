import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormGroup, FormRow } from '@/components/ui/FormGroup';
import { useServices } from '@/hooks/services';
import { showErrorToast, showToast } from '@/hooks/toasts';
import type { Hosting } from '@/lib/hosting';

export function OperatorGroup({ hosting }: { hosting: Hosting }): ReactElement {
  const { t } = useTranslation();
  const { openUrl, copyText } = useServices();

  const copyContactEmail = async (): Promise<void> => {
    await copyText(hosting.contactEmail);
    showToast({ message: t('account.hosting.contactCopied') });
  };

  return (
    <FormGroup>
      <FormRow
        icon="business-outline"
        label={hosting.operatorName}
        description={t('account.hosting.operator')}
      />
      <FormRow
        icon="shield-outline"
        label={t('account.hosting.privacyPolicy')}
        trailingIcon="open-outline"
        onPress={() => openUrl(hosting.privacyPolicyUrl).catch(showErrorToast)}
      />
      <FormRow
        icon="information-circle-outline"
        label={t('account.hosting.imprint')}
        trailingIcon="open-outline"
        onPress={() => openUrl(hosting.imprintUrl).catch(showErrorToast)}
      />
      <FormRow
        icon="mail-outline"
        label={t('account.hosting.contact')}
        description={hosting.contactEmail}
        trailingIcon="open-outline"
        onPress={() => openUrl(`mailto:${hosting.contactEmail}`).catch(copyContactEmail)}
      />
    </FormGroup>
  );
}
