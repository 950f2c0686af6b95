import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/ui/Screen';
import { GUTTER } from '@/constants/theme';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { PasswordStep } from './PasswordStep';

// Keeps the two buttons below the focused field above the keyboard.
const KEYBOARD_OFFSET = 150;

type Step =
  | { name: 'email' }
  | { name: 'password'; hasChallengeExpired?: boolean }
  | { name: 'code'; challengeToken: string };

export function SignInScreen(): ReactElement {
  const [email, setEmail] = useState('');
  const [step, setStep] = useState<Step>({ name: 'email' });
  const paddingBottom = useSafeAreaInsets().bottom + GUTTER;
  return (
    <Screen>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {step.name === 'email' && (
          <EmailStep
            email={email}
            onChangeEmail={setEmail}
            onUsePassword={() => setStep({ name: 'password' })}
          />
        )}
        {step.name === 'password' && (
          <PasswordStep
            email={email.trim()}
            hasChallengeExpired={step.hasChallengeExpired}
            onChallenge={(challengeToken) => setStep({ name: 'code', challengeToken })}
            onBack={() => setStep({ name: 'email' })}
          />
        )}
        {step.name === 'code' && (
          <CodeStep
            email={email.trim()}
            challengeToken={step.challengeToken}
            onChallengeExpired={() => setStep({ name: 'password', hasChallengeExpired: true })}
            onBack={() => setStep({ name: 'password' })}
          />
        )}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: 24 } });
