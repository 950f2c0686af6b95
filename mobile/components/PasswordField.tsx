import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';

export function PasswordField(
  props: Omit<ComponentProps<typeof TextField>, 'label'>,
): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      label={t('account.signIn.password')}
      icon="lock-closed-outline"
      secureTextEntry={!isRevealed}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          color="mutedForeground"
          label={t(isRevealed ? 'account.signIn.hidePassword' : 'account.signIn.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
