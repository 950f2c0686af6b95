import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PasswordField } from '@/components/PasswordField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useAttemptError } from '@/hooks/attemptError';
import { useIsOnline } from '@/hooks/connectivity';
import { useRequestDeletion } from '@/hooks/deletion';
import type { Profile } from '@/hooks/profile';
import { hasErrorCode } from '@/lib/api/errors';

export function DeletionForm({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [confirmation, setConfirmation] = useState('');
  const [password, setPassword] = useState('');
  const deletion = useRequestDeletion(profile.email);
  const { errorMessage, isLocked } = useAttemptError(deletion);
  const confirmationWord = t('account.deletion.confirmationWord');
  const canSubmit = isOnline && confirmation.trim().toUpperCase() === confirmationWord;
  const pendingMethod = deletion.isPending ? deletion.variables.method : null;
  const isPasswordWrong =
    deletion.variables?.method === 'password' &&
    hasErrorCode(deletion.error, 'reauthentication_failed');

  const handlePasswordChange = (text: string): void => {
    setPassword(text);
    if (isPasswordWrong) deletion.reset();
  };

  return (
    <>
      <TextField
        label={t('account.deletion.confirmationLabel', { word: confirmationWord })}
        icon="create-outline"
        value={confirmation}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={setConfirmation}
      />
      <PasswordField
        value={password}
        errorMessage={isPasswordWrong ? t('account.deletion.wrongPassword') : null}
        onChangeText={handlePasswordChange}
      />
      {errorMessage && !isPasswordWrong && <Banner message={errorMessage} />}
      <View style={styles.actions}>
        <Button
          label={t('account.deletion.submit')}
          isDisabled={!canSubmit || password === '' || isLocked || pendingMethod === 'passkey'}
          isLoading={pendingMethod === 'password'}
          onPress={() => deletion.mutate({ method: 'password', password })}
        />
        {profile.passkeyCount > 0 && (
          <Button
            variant="secondary"
            icon="finger-print"
            label={t('account.deletion.submitWithPasskey')}
            isDisabled={!canSubmit || pendingMethod === 'password'}
            isLoading={pendingMethod === 'passkey'}
            onPress={() => deletion.mutate({ method: 'passkey' })}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ actions: { gap: 10 } });
