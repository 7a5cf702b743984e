import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { hasErrorCode } from '@/core/api/api-error';
import { RESEND_DELAY_SECONDS, SIGN_IN_CODE_LENGTH } from '@/domain/sign-in';
import { describeError } from '@/hooks/describe-error';
import { useServiceContext } from '@/hooks/use-service-context';
import { signIn, type SignInResult } from '@/services/account.service';

import { useCountdown } from '../hooks/use-countdown';
import { CodeField } from './CodeField';
import { SignInLayout } from './SignInLayout';

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
  onSignedIn: (result: SignInResult) => void;
}

export function CodeStep({ email, onChangeEmail, onSignedIn }: CodeStepProps): ReactNode {
  const context = useServiceContext();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const verification = useMutation({
    mutationFn: (enteredCode: string) => signIn(context, { email, code: enteredCode }),
    onError: (error) => {
      setErrorMessage(describeError(error));
      if (hasErrorCode(error, 'invalid_code')) setCode('');
    },
  });
  const resendMutation = useMutation({
    mutationFn: () => context.api.requestCode({ email }),
    onError: (error) => setErrorMessage(describeError(error)),
    onSuccess: () => {
      setCode('');
      setErrorMessage(undefined);
      restartCountdown();
      context.toast.show('New code sent');
    },
  });

  function submitCode(enteredCode: string): void {
    const isComplete = enteredCode.length === SIGN_IN_CODE_LENGTH;
    setErrorMessage(isComplete ? undefined : 'Enter all six digits');
    if (isComplete) verification.mutate(enteredCode, { onSuccess: (result) => onSignedIn(result) });
  }

  function changeCode(enteredCode: string): void {
    if (verification.isPending || enteredCode === code) return;
    setCode(enteredCode);
    setErrorMessage(undefined);
    if (enteredCode.length === SIGN_IN_CODE_LENGTH) submitCode(enteredCode);
  }

  return (
    <SignInLayout
      title="Check your email."
      description={
        <>
          Enter the code we sent to <Text variant="rowTitle">{email}</Text>. It works for 10
          minutes.
        </>
      }
      footer={
        <Button label="Sign in" isBusy={verification.isPending} onPress={() => submitCode(code)} />
      }
    >
      <CodeField code={code} errorMessage={errorMessage} onChange={changeCode} />
      <View style={styles.links}>
        {remainingSeconds > 0 ? (
          <Text color="textMuted">Resend in {remainingSeconds} s</Text>
        ) : (
          <Button
            label="Resend code"
            variant="link"
            size="compact"
            isBusy={resendMutation.isPending}
            onPress={resendMutation.mutate}
          />
        )}
        <Button
          label="Change address"
          variant="link"
          size="compact"
          isDisabled={verification.isPending}
          onPress={onChangeEmail}
        />
      </View>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
