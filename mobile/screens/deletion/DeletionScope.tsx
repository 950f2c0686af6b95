import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormGroup, FormRow } from '@/components/ui/FormGroup';
import { useOpenAccountPage } from '@/hooks/accountPage';
import type { Profile } from '@/hooks/profile';

import { DeletionHeading } from './DeletionHeading';

/** Says what a deletion removes, and offers the export. */
export function DeletionScope({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const openAccountPage = useOpenAccountPage();
  const { email, hosting } = profile;
  return (
    <>
      <DeletionHeading
        title={t('account.deletion.heading')}
        message={t('account.deletion.warning', { email })}
      />
      <FormGroup
        footer={t('account.hosting.retention.backups', { count: hosting.backupRetentionDays })}
      >
        <FormRow
          icon="download-outline"
          label={t('account.deletion.export')}
          description={t('account.deletion.exportDetails')}
          trailingIcon="open-outline"
          onPress={() => openAccountPage('/account/export')}
        />
      </FormGroup>
    </>
  );
}
