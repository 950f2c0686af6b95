import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PasswordField } from '@/components/PasswordField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useOpenAccountPage } from '@/hooks/accountPage';
import { useAttemptError } from '@/hooks/attemptError';
import { usePasswordSignIn } from '@/hooks/signIn';

import { PasskeyButton } from './PasskeyButton';
import { StepLayout } from './StepLayout';

interface PasswordStepProps {
  email: string;
  hasChallengeExpired?: boolean;
  onChallenge: (challengeToken: string) => void;
  onBack: () => void;
}

export function PasswordStep({
  email,
  hasChallengeExpired,
  onChallenge,
  onBack,
}: PasswordStepProps): ReactElement {
  const { t } = useTranslation();
  const openAccountPage = useOpenAccountPage();
  const [password, setPassword] = useState('');
  const signIn = usePasswordSignIn();
  const { errorMessage, isLocked } = useAttemptError(signIn);

  const handleChange = (text: string): void => {
    setPassword(text);
    if (signIn.isError && !isLocked) signIn.reset();
  };

  const handleSubmit = (): void => {
    if (password === '' || isLocked || signIn.isPending) return;
    signIn.mutate(
      { email, password },
      { onSuccess: (challengeToken) => challengeToken && onChallenge(challengeToken) },
    );
  };

  return (
    <StepLayout
      title={t('account.signIn.passwordTitle')}
      subtitle={email}
      onBack={onBack}
      actions={
        <>
          {isLocked ? (
            <PasskeyButton email={email} />
          ) : (
            <Button
              label={t('account.signIn.submit')}
              isDisabled={password === ''}
              isLoading={signIn.isPending}
              onPress={handleSubmit}
            />
          )}
          <Button
            isCompact
            variant="plain"
            label={t('account.signIn.forgotPassword')}
            onPress={() => openAccountPage('/account/forgot-password')}
          />
        </>
      }
    >
      {hasChallengeExpired && <Banner icon="time" message={t('errors.challenge_expired')} />}
      <PasswordField
        autoFocus
        value={password}
        errorMessage={errorMessage}
        returnKeyType="go"
        submitBehavior="submit"
        onChangeText={handleChange}
        onSubmitEditing={handleSubmit}
      />
    </StepLayout>
  );
}
