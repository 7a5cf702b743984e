import type { ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  onRetry: () => void;
}

export function ErrorState({ title, onRetry }: ErrorStateProps): ReactNode {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      hint="Your saved records haven't been changed. Please try again."
    >
      <Button label="Retry" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
