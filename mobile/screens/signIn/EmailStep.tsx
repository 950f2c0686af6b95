import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/Logo';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, radii } from '@/constants/theme';
import { useOpenAccountPage } from '@/hooks/accountPage';
import { usePublicHosting } from '@/hooks/signIn';
import { joinDetails } from '@/lib/formatting';
import { describeLocation } from '@/lib/hosting';

import { PasskeyButton } from './PasskeyButton';
import { SignInNotices } from './SignInNotices';

const EMAIL_PATTERN = /^\S+@\S+$/;

function RegistrationLink(): ReactElement {
  const { t } = useTranslation();
  const openAccountPage = useOpenAccountPage();
  return (
    <Touchable
      role="link"
      label={`${t('account.signIn.noAccount')} ${t('account.signIn.register')}`}
      onPress={() => openAccountPage('/account/register')}
      style={styles.link}
    >
      <Text variant="label" color="mutedForeground" align="center">
        {`${t('account.signIn.noAccount')} `}
        <Text variant="label" weight="semibold" color="accent">
          {t('account.signIn.register')}
        </Text>
      </Text>
    </Touchable>
  );
}

function PrivacyFooter(): ReactElement {
  const { t } = useTranslation();
  const hosting = usePublicHosting().data;
  const region = hosting && describeLocation(hosting, t).region;
  return (
    <View style={styles.footer}>
      <Icon name="shield-checkmark" size={15} color="mutedForeground" />
      <Text variant="caption" color="mutedForeground" style={styles.footerText}>
        {joinDetails(
          t('account.signIn.encrypted'),
          region && t('account.signIn.location', { region }),
          t('account.signIn.noTracking'),
        )}
      </Text>
    </View>
  );
}

interface EmailStepProps {
  email: string;
  onChangeEmail: (email: string) => void;
  onUsePassword: () => void;
}

export function EmailStep({ email, onChangeEmail, onUsePassword }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isValid = EMAIL_PATTERN.test(email.trim());
  const handleSubmit = (): void => (isValid ? onUsePassword() : setWasSubmitted(true));
  return (
    <>
      <View style={styles.topSpacer} />
      <View style={styles.form}>
        <Logo size={76} />
        <View style={styles.titles}>
          <Text role="heading" variant="title">
            {t('account.signIn.title')}
          </Text>
          <Text color="mutedForeground">{t('account.signIn.subtitle')}</Text>
        </View>
        <SignInNotices />
        <TextField
          label={t('account.signIn.email')}
          icon="mail-outline"
          value={email}
          placeholder={t('account.signIn.emailPlaceholder')}
          errorMessage={wasSubmitted && !isValid ? t('account.signIn.emailInvalid') : null}
          inputMode="email"
          autoComplete="username"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={onChangeEmail}
          onSubmitEditing={handleSubmit}
        />
        <View style={styles.actions}>
          <PasskeyButton email={email.trim()} />
          <Button
            variant="secondary"
            label={t('account.signIn.usePassword')}
            onPress={handleSubmit}
          />
          <RegistrationLink />
        </View>
      </View>
      <View style={styles.bottomSpacer} />
      <PrivacyFooter />
    </>
  );
}

const styles = StyleSheet.create({
  topSpacer: { flexGrow: 2, minHeight: 16 },
  bottomSpacer: { flexGrow: 3, minHeight: 16 },
  form: { gap: 16 },
  titles: { gap: 10, paddingTop: 8, paddingBottom: 12 },
  actions: { gap: 10 },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', borderRadius: radii.pill },
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  footerText: { flexShrink: 1 },
});
