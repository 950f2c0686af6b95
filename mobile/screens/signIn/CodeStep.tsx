import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useAttemptError } from '@/hooks/attemptError';
import { useCodeSignIn } from '@/hooks/signIn';
import { hasErrorCode } from '@/lib/api/errors';

import { CODE_LENGTH, OneTimeCodeInput } from './OneTimeCodeInput';
import { PasskeyButton } from './PasskeyButton';
import { StepLayout } from './StepLayout';

interface CodeStepProps {
  email: string;
  challengeToken: string;
  onChallengeExpired: () => void;
  onBack: () => void;
}

export function CodeStep({
  email,
  challengeToken,
  onChallengeExpired,
  onBack,
}: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const [codeType, setCodeType] = useState<'oneTimeCode' | 'recoveryCode'>('oneTimeCode');
  const [code, setCode] = useState('');
  const signIn = useCodeSignIn(challengeToken);
  const { errorMessage, isLocked } = useAttemptError(signIn);
  const isRecovery = codeType === 'recoveryCode';

  const handleError = (error: Error): void => {
    if (hasErrorCode(error, 'challenge_expired')) onChallengeExpired();
    if (hasErrorCode(error, 'invalid_code', 'account_locked') && !isRecovery) setCode('');
  };

  const submitCode = (submittedCode = code): void => {
    if (submittedCode.trim() === '' || isLocked || signIn.isPending) return;
    signIn.mutate(submittedCode, { onError: handleError });
  };

  const handleChange = (text: string): void => {
    setCode(text);
    if (signIn.isError && !isLocked) signIn.reset();
  };

  const toggleCodeType = (): void => {
    setCodeType(isRecovery ? 'oneTimeCode' : 'recoveryCode');
    handleChange('');
  };

  return (
    <StepLayout
      title={t(`account.signIn.${codeType}.title`)}
      subtitle={t(`account.signIn.${codeType}.subtitle`)}
      onBack={onBack}
      actions={
        <>
          {isLocked ? (
            <PasskeyButton email={email} />
          ) : (
            <Button
              label={t('account.signIn.submit')}
              isDisabled={code.length < CODE_LENGTH}
              isLoading={signIn.isPending}
              onPress={submitCode}
            />
          )}
          <Button
            isCompact
            variant="plain"
            label={t(`account.signIn.${codeType}.alternative`)}
            onPress={toggleCodeType}
          />
        </>
      }
    >
      {isRecovery ? (
        <TextField
          autoFocus
          label={t('account.signIn.recoveryCode.label')}
          icon="key-outline"
          value={code}
          placeholder="xxxxx-xxxxx"
          autoComplete="off"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          submitBehavior="submit"
          onChangeText={handleChange}
          onSubmitEditing={() => submitCode()}
        />
      ) : (
        <OneTimeCodeInput
          value={code}
          isInvalid={Boolean(errorMessage)}
          onChange={handleChange}
          onComplete={submitCode}
        />
      )}
      {errorMessage && <Banner message={errorMessage} />}
    </StepLayout>
  );
}
