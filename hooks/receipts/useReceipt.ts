import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useAdapters } from '@/hooks/useAdapters';
import { useApiMutation } from '@/hooks/useApiMutation';
import { deleteReceipt, fetchReceipt, uploadReceipt } from '@/services/receiptsApi';
import { showToast } from '@/stores/toastStore';
import type { PhotoSource } from '@/types/adapters/photoPicker';
import type { Schema } from '@/types/schema';

type Receipt = Schema<'TransactionReceipt'>;

interface ReceiptState {
  query: UseQueryResult<Receipt>;
  isSaving: boolean;
  addPhoto: (source: PhotoSource) => Promise<void>;
  removePhoto: () => void;
}

export function useReceipt(transactionId: string): ReceiptState {
  const { photoPicker } = useAdapters();
  const queryClient = useQueryClient();
  const queryKey = ['receipts', transactionId];
  // A photo is large, so it leaves memory with its screen.
  const query = useQuery({
    queryKey,
    queryFn: ({ signal }) => fetchReceipt(transactionId, signal),
    gcTime: 0,
    // Closing the camera returns the app to the foreground, which must not race the upload.
    refetchOnWindowFocus: false,
  });
  const mutation = useApiMutation({
    send: (file: Blob | null) =>
      file ? uploadReceipt(transactionId, file) : deleteReceipt(transactionId),
    successMessage: ({ photo }) => (photo ? 'Receipt saved' : 'Receipt removed'),
    onSuccess: (receipt) => queryClient.setQueryData(queryKey, receipt),
  });

  async function addPhoto(source: PhotoSource): Promise<void> {
    const result = await photoPicker.pickPhoto(source).catch(() => null);
    if (result === null) {
      showToast({ tone: 'danger', title: `We couldn't open your ${source}.` });
    } else if (result.status === 'denied') {
      showToast({
        tone: 'warning',
        title: 'Camera access is off',
        message: 'Allow it in Settings, or choose a photo instead.',
        action: { label: 'Settings', onPress: () => void photoPicker.openSettings() },
      });
    } else if (result.status === 'picked') {
      mutation.submit(result.file);
    }
  }

  return {
    query,
    isSaving: mutation.isPending,
    addPhoto,
    removePhoto: () => mutation.submit(null),
  };
}
