import type { ReactNode } from 'react';

import { Banner } from '@/components/ui';
import type { ApiMutation } from '@/hooks/useApiMutation';
import { getErrorMessage, isRetryable } from '@/services/apiError';

interface SignInErrorBannerProps {
  request: Pick<ApiMutation<unknown, unknown>, 'error' | 'errorMessage'>;
  onRetry: () => void;
}

/** Shows the failure of `request`, unless a form field shows it. */
export function SignInErrorBanner({ request, onRetry }: SignInErrorBannerProps): ReactNode {
  const { error, errorMessage } = request;
  if (!isRetryable(error)) return !!errorMessage && <Banner tone="danger" message={errorMessage} />;
  return (
    <Banner tone="danger" message={getErrorMessage(error)} actionLabel="Retry" onAction={onRetry} />
  );
}
