import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { usePasskeySignIn } from '@/hooks/signIn';
import { getErrorMessage } from '@/lib/errorMessages';

export function PasskeyButton({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const signIn = usePasskeySignIn(email);
  return (
    <>
      {signIn.error && <Banner message={getErrorMessage(signIn.error)} />}
      <Button
        icon="finger-print"
        label={t('account.signIn.usePasskey')}
        isLoading={signIn.isPending}
        onPress={signIn.mutate}
      />
    </>
  );
}
