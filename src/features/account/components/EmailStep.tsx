import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { Icon } from '@/components/Icon';
import { SaveButton } from '@/components/SaveButton';
import { LegalLinks } from '@/containers/LegalLinks';
import { emailFormSchema } from '@/domain/sign-in';
import { useFormSubmission } from '@/hooks/use-form-submission';

import { SignInLayout } from './SignInLayout';

interface EmailStepProps {
  initialEmail: string;
  isRenewal: boolean;
  onCodeSent: (email: string) => void;
}

const FIRST_SIGN_IN_TEXT = {
  title: 'Keep your book safe.',
  description:
    "We'll email you a six-digit code. There is no password, and a new address gets a new account.",
};

const RENEWAL_TEXT = {
  title: 'Sign in again.',
  description: "Your sign-in has expired. We'll email you a new code, then you can carry on.",
};

export function EmailStep({ initialEmail, isRenewal, onCodeSent }: EmailStepProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const submission = useFormSubmission({
    form,
    save: ({ api }, request) => api.requestCode(request).then(() => request.email),
    onSaved: onCodeSent,
  });

  return (
    <SignInLayout
      {...(isRenewal ? RENEWAL_TEXT : FIRST_SIGN_IN_TEXT)}
      footer={<SaveButton label="Send code" submission={submission} />}
    >
      <FormTextField
        form={form}
        name="email"
        label="Email"
        placeholder="name@example.com"
        leading={<Icon name="mail-outline" size={18} color="accent" />}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        onSubmitEditing={submission.submitForm}
      />
      {/* An earlier code stays valid when a request for a new one is refused. */}
      {submission.errorMessage !== null && (
        <Button
          label="I already have a code"
          variant="link"
          size="compact"
          onPress={form.handleSubmit(({ email }) => onCodeSent(email))}
        />
      )}
      <LegalLinks />
    </SignInLayout>
  );
}
