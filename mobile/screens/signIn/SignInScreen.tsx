import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { FormScrollView } from '@/components/ui/FormScrollView';
import { Screen } from '@/components/ui/Screen';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { PasswordStep } from './PasswordStep';

type Step =
  | { name: 'email' }
  | { name: 'password'; hasChallengeExpired?: boolean }
  | { name: 'code'; challengeToken: string };

export function SignInScreen(): ReactElement {
  const [email, setEmail] = useState('');
  const [step, setStep] = useState<Step>({ name: 'email' });
  return (
    <Screen>
      <FormScrollView contentContainerStyle={styles.content}>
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
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: 24 } });
