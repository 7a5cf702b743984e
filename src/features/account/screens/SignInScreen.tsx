import { useEffect, useState, type ReactNode } from 'react';

import { useBackupState } from '@/hooks/use-backup-state';
import type { SignInResult } from '@/services/account.service';
import { completeOnboarding } from '@/store/preferences.store';
import type { RootScreenProps } from '@/types/navigation';

import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactNode {
  const expiredEmail = useBackupState().data?.accountEmail;
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [result, setResult] = useState<SignInResult | null>(null);

  // An effect, because MainTabs becomes a route only in the render that ends Onboarding.
  useEffect(() => {
    if (result === null) return;
    if (result === 'renewed' && navigation.canGoBack()) {
      navigation.goBack();
    } else {
      navigation.popTo('MainTabs');
      navigation.navigate('Backup');
    }
  }, [navigation, result]);

  function handleCodeSent(recipientEmail: string): void {
    setEmail(recipientEmail);
    setIsCodeSent(true);
  }

  function handleSignedIn(signInResult: SignInResult): void {
    completeOnboarding();
    setResult(signInResult);
  }

  if (!isCodeSent)
    return (
      <EmailStep
        initialEmail={email}
        isRenewal={Boolean(expiredEmail)}
        onCodeSent={handleCodeSent}
      />
    );
  return (
    <CodeStep
      email={email}
      onChangeEmail={() => setIsCodeSent(false)}
      onSignedIn={handleSignedIn}
    />
  );
}
