import type { ReactNode } from 'react';

import type { FormSubmission } from '@/hooks/use-form-submission';

import { SaveButton } from './SaveButton';
import { ScreenScrollView } from './ScreenScrollView';
import { StackScreen } from './StackScreen';

interface FormScreenProps {
  title: string;
  saveLabel: string;
  submission: FormSubmission;
  actions?: ReactNode;
  children: ReactNode;
}

/** An editor: scrolling fields above a fixed Save button. */
export function FormScreen({
  title,
  saveLabel,
  submission,
  actions,
  children,
}: FormScreenProps): ReactNode {
  return (
    <StackScreen
      title={title}
      dismissAction="close"
      actions={actions}
      footer={<SaveButton label={saveLabel} submission={submission} />}
    >
      <ScreenScrollView>{children}</ScreenScrollView>
    </StackScreen>
  );
}
