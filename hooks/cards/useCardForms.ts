import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { GenericSchema, InferInput, InferOutput } from 'valibot';

import { NO_DRIVER } from '@/constants/cards';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEditForm, useValidatedForm } from '@/hooks/useValidatedForm';
import { ApiError } from '@/services/apiError';
import { orderCard, replaceCard, updateCardLimits } from '@/services/cardsApi';
import { showToast } from '@/stores/toastStore';
import type { CardDetail, CardOrderOptions } from '@/types/cards';
import type { Schema } from '@/types/schema';
import { cardLimitsSchema, cardOrderSchema, cardReplacementSchema } from '@/utils/cardSchemas';

import { CARD_QUERY_KEYS } from './useCardAction';

export interface CardForm<FormSchema extends GenericSchema<FieldValues, unknown>> {
  form: UseFormReturn<InferInput<FormSchema>, unknown, InferOutput<FormSchema>>;
  submit: () => void;
  isSaving: boolean;
  hasUnsavedChanges: boolean;
}

export function useLimitsForm(
  card: CardDetail,
): CardForm<typeof cardLimitsSchema> & { hasConflict: boolean; errorMessage: string | null } {
  const queryClient = useQueryClient();
  const { goBack } = useAppNavigation();
  const form = useEditForm(cardLimitsSchema, {
    perTxnLimit: card.perTxnLimit,
    dailyLimit: card.dailyLimit,
    monthlyLimit: card.monthlyLimit,
    allowedFuels: card.effectiveFuels,
  });
  // A newer version that arrives during an edit is a conflict. The screen then shows the saved
  // limits and relabels its button, so saving over them is a deliberate choice.
  const { isDirty } = form.formState;
  const [editedVersion, setEditedVersion] = useState(card.version);
  if (!isDirty && editedVersion !== card.version) setEditedVersion(card.version);

  const mutation = useApiMutation({
    send: (body: Schema<'CardLimitsUpdate'>) => updateCardLimits(card.id, body),
    form,
    invalidates: CARD_QUERY_KEYS,
    isErrorInline: true,
    successMessage: 'Limits saved',
    onSuccess: goBack,
    onError: () => void queryClient.invalidateQueries({ queryKey: ['cards', 'detail', card.id] }),
  });
  return {
    form,
    submit: form.handleSubmit((limits) => mutation.submit({ ...limits, version: card.version })),
    isSaving: mutation.isPending,
    hasUnsavedChanges: isDirty && !mutation.isSuccess,
    hasConflict: card.version !== editedVersion && !mutation.isSuccess,
    errorMessage: mutation.errorMessage,
  };
}

function explainRepeatedOrder(error: Error): void {
  if (!(error instanceof ApiError) || error.code !== 'idempotency_key_reused') return;
  showToast({
    tone: 'warning',
    title: 'This card is already ordered',
    message: 'Your first try went through, without these changes. Find it under Cards.',
  });
}

export function useOrderForm(
  options: CardOrderOptions,
  initialDriverId: string | undefined,
): CardForm<typeof cardOrderSchema> & { selectDriver: (driverId: string) => void } {
  const { replace } = useAppNavigation();
  const findDriver = (driverId?: string) => options.drivers.find(({ id }) => id === driverId);
  const form = useValidatedForm(cardOrderSchema, {
    driverId: findDriver(initialDriverId)?.id ?? '',
    shipName: findDriver(initialDriverId)?.name ?? '',
    shipAddress: '',
    perTxnLimit: options.perTxnLimit,
    dailyLimit: options.dailyLimit,
    monthlyLimit: options.monthlyLimit,
    allowedFuels: options.fleetFuels,
  });
  // One key per form, so that an edit after a lost response cannot order a second card.
  const [idempotencyKey] = useState(() => randomUUID());
  const mutation = useApiMutation({
    send: (body: Schema<'NewCardRequest'>) => orderCard(body, idempotencyKey),
    form,
    invalidates: CARD_QUERY_KEYS,
    successMessage: 'Card ordered',
    onSuccess: (card) => replace('CardDetail', { cardId: card.id }),
    onError: explainRepeatedOrder,
  });

  /** The shipping name follows the driver until the manager types another. */
  function selectDriver(driverId: string): void {
    const { driverId: previousDriverId, shipName } = form.getValues();
    const setOptions = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    if (shipName === '' || shipName === findDriver(previousDriverId)?.name) {
      form.setValue('shipName', findDriver(driverId)?.name ?? '', setOptions);
    }
    form.setValue('driverId', driverId, setOptions);
  }

  return {
    form,
    selectDriver,
    submit: form.handleSubmit(({ driverId, ...order }) =>
      mutation.submit({ ...order, driverId: driverId === NO_DRIVER ? null : driverId }),
    ),
    isSaving: mutation.isPending,
    hasUnsavedChanges: form.formState.isDirty && !mutation.isSuccess,
  };
}

export function useReplacementForm(card: CardDetail): CardForm<typeof cardReplacementSchema> {
  const { popTo } = useAppNavigation();
  const form = useValidatedForm(cardReplacementSchema, {
    reason: '',
    shipName: card.driver?.name ?? card.order?.shipName ?? '',
    shipAddress: card.order?.shipAddress ?? '',
  });
  const mutation = useApiMutation({
    send: (body: Schema<'ReplacementRequest'>, idempotencyKey) =>
      replaceCard(card.id, body, idempotencyKey),
    form,
    invalidates: CARD_QUERY_KEYS,
    successMessage: 'New card ordered',
    onSuccess: () => popTo('CardDetail', { cardId: card.id }),
  });
  return {
    form,
    submit: form.handleSubmit((body) => mutation.submit(body)),
    isSaving: mutation.isPending,
    hasUnsavedChanges: form.formState.isDirty && !mutation.isSuccess,
  };
}
