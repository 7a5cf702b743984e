import type { ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Text } from './Text';

interface ErrorStateProps {
  title: string;
  /** Shown in small print, so that the user can report a failure that blocks the whole app. */
  error?: unknown;
  onRetry: () => void;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps): ReactNode {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      hint="Your saved records haven't been changed. Please try again."
    >
      <Button label="Retry" icon="refresh" onPress={onRetry} />
      {error !== undefined && (
        <Text variant="footnote" selectable numberOfLines={4}>
          {String(error)}
        </Text>
      )}
    </EmptyState>
  );
}
