import type { Schema } from '@/types/schema';

import { sendRequest } from './apiClient';

type Receipt = Schema<'TransactionReceipt'>;

const PATH = '/transactions/{transaction_id}/receipt';

export function fetchReceipt(transactionId: string, signal: AbortSignal): Promise<Receipt> {
  return sendRequest('get', PATH, { path: { transaction_id: transactionId }, signal });
}

export function uploadReceipt(transactionId: string, file: Blob): Promise<Receipt> {
  const formData = new FormData();
  formData.append('file', file);
  return sendRequest('put', PATH, { path: { transaction_id: transactionId }, formData });
}

export function deleteReceipt(transactionId: string): Promise<Receipt> {
  return sendRequest('delete', PATH, { path: { transaction_id: transactionId } });
}
