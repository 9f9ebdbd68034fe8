import type { PaymentMethod } from '@/types/billing';
import type { Schema } from '@/types/schema';

import { sendRequest } from './apiClient';

export async function fetchPaymentMethods(signal: AbortSignal): Promise<PaymentMethod[]> {
  return (await sendRequest('get', '/payment-methods', { signal })).items;
}

export function addPaymentMethod(body: Schema<'BankAccountInput'>): Promise<PaymentMethod> {
  return sendRequest('post', '/payment-methods', { body });
}

export function setDefaultPaymentMethod(methodId: string): Promise<PaymentMethod> {
  return sendRequest('put', '/payment-methods/{method_id}/default', {
    path: { method_id: methodId },
  });
}

export async function removePaymentMethod(methodId: string): Promise<void> {
  await sendRequest('delete', '/payment-methods/{method_id}', { path: { method_id: methodId } });
}
