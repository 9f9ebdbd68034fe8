import type { ReactNode } from 'react';

import { ApiError, getErrorMessage } from '@/services/apiError';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const status = error instanceof ApiError ? error.status : undefined;
  const message = getErrorMessage(error);
  if (status === 403) {
    return (
      <EmptyState icon="lock-closed" tone="warning" title="Access refused" message={message} />
    );
  }
  if (status === 404) {
    return <EmptyState icon="help-circle" tone="neutral" title="Not found" message={message} />;
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="This didn't load"
      message={message}
      actionLabel="Try again"
      onAction={onRetry}
    />
  );
}
