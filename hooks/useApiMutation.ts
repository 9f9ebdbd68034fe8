import { onlineManager, type QueryKey, useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { ApiError, getErrorMessage, isRetryable } from '@/services/apiError';
import { dismissErrorToast, showOfflineToast, showToast } from '@/stores/toastStore';

type FormErrorTarget<Values extends FieldValues> = Pick<
  UseFormReturn<Values>,
  'getValues' | 'setError'
>;

interface ApiMutationOptions<Data, Variables, Values extends FieldValues> {
  send: (variables: Variables, idempotencyKey: string) => Promise<Data>;
  /** Refetched after a success, and after a failure whose outcome is unknown. */
  invalidates?: QueryKey[];
  successMessage?: string | ((data: Data, variables: Variables) => string);
  onSuccess?: (data: Data, variables: Variables) => void;
  onError?: (error: Error, variables: Variables) => void;
  /** Receives the field messages of a refusal. */
  form?: FormErrorTarget<Values>;
  /** The caller displays `errorMessage`, so a refusal shows no toast. */
  isErrorInline?: boolean;
  /** The caller offers its own retry, so an unknown outcome shows no toast. */
  isRetryInline?: boolean;
}

export interface ApiMutation<Data, Variables> {
  submit: (variables: Variables) => void;
  reset: () => void;
  isPending: boolean;
  isSuccess: boolean;
  data: Data | undefined;
  variables: Variables | undefined;
  error: Error | null;
  /** The text of the last error, unless form fields or the retry toast display it. */
  errorMessage: string | null;
}

interface Attempt {
  serializedVariables: string;
  idempotencyKey: string;
}

function listFieldErrors<Values extends FieldValues>(
  error: Error,
  form: FormErrorTarget<Values> | undefined,
): [Path<Values>, string][] {
  if (!form || !(error instanceof ApiError)) return [];
  return Object.entries(error.fields).filter(
    (entry): entry is [Path<Values>, string] =>
      form.getValues(entry[0] as Path<Values>) !== undefined,
  );
}

/**
 * The one path for requests that change data. A request is refused while offline, never queued.
 * While its outcome is unknown, resubmitting equal variables reuses its idempotency key.
 */
export function useApiMutation<Data, Variables = void, Values extends FieldValues = FieldValues>(
  options: ApiMutationOptions<Data, Variables, Values>,
): ApiMutation<Data, Variables> {
  const { send, invalidates = [], successMessage, form, isErrorInline, isRetryInline } = options;
  const queryClient = useQueryClient();
  const isInFlight = useRef(false);
  const unresolvedAttempt = useRef<Attempt | null>(null);

  function getIdempotencyKey(variables: Variables): string {
    const serializedVariables = JSON.stringify([variables]);
    if (unresolvedAttempt.current?.serializedVariables !== serializedVariables) {
      unresolvedAttempt.current = { serializedVariables, idempotencyKey: randomUUID() };
    }
    return unresolvedAttempt.current.idempotencyKey;
  }

  function invalidateQueries(): void {
    invalidates.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));
  }

  function reportError(error: Error, variables: Variables): void {
    const status = error instanceof ApiError ? error.status : undefined;
    // After a 401 the sign-in screen explains what happened.
    if (status === 401) return;
    const title = getErrorMessage(error);
    if (isRetryable(error)) {
      invalidateQueries();
      if (isRetryInline) return;
      const action = { label: 'Retry', onPress: () => submit(variables) };
      return showToast({ tone: 'danger', title, action });
    }
    // A 409 can mean that the first request with this key is still running.
    if (status !== 409) unresolvedAttempt.current = null;
    const fieldErrors = listFieldErrors(error, form);
    fieldErrors.forEach(([name, message], index) =>
      form?.setError(name, { message }, { shouldFocus: index === 0 }),
    );
    if (fieldErrors.length === 0 && !isErrorInline) showToast({ tone: 'danger', title });
  }

  const mutation = useMutation({
    mutationFn: (variables: Variables) => send(variables, getIdempotencyKey(variables)),
    onSuccess: (data, variables) => {
      unresolvedAttempt.current = null;
      invalidateQueries();
      const title =
        typeof successMessage === 'function' ? successMessage(data, variables) : successMessage;
      if (title) showToast({ tone: 'success', title });
    },
    onError: reportError,
    onSettled: () => {
      isInFlight.current = false;
    },
  });

  function submit(variables: Variables): void {
    if (!onlineManager.isOnline()) return showOfflineToast();
    if (isInFlight.current) return;
    isInFlight.current = true;
    dismissErrorToast();
    mutation.mutate(variables);
  }

  // The caller's callbacks run after the outcome has rendered, so that a DiscardGuard is already
  // released when they navigate, and they never run for an unmounted screen.
  const notifyCaller = useEffectEvent(() => {
    if (mutation.isSuccess) options.onSuccess?.(mutation.data, mutation.variables);
    if (mutation.isError) options.onError?.(mutation.error, mutation.variables);
  });
  useEffect(() => notifyCaller(), [mutation.status, mutation.submittedAt]);

  const { reset, isPending, isSuccess, data, variables, error } = mutation;
  const isErrorUndisplayed =
    error !== null && !isRetryable(error) && listFieldErrors(error, form).length === 0;
  const errorMessage = isErrorUndisplayed ? getErrorMessage(error) : null;
  return { submit, reset, isPending, isSuccess, data, variables, error, errorMessage };
}
