import { onlineManager, useMutation } from '@tanstack/react-query';

import { buildApiUrl, getAuthHeaders } from '@/services/apiClient';
import { dismissErrorToast, showOfflineToast, showToast } from '@/stores/toastStore';

import { useAdapters } from './useAdapters';

interface ApiFile {
  path: string;
  query?: object;
  fileName: string;
  mimeType: string;
}

interface FileSharing {
  share: (file: ApiFile) => void;
  isPending: boolean;
}

/** Downloads a file from the API as the signed-in user, and opens the share sheet. */
export function useFileSharing(): FileSharing {
  const { fileSharing } = useAdapters();
  const { mutate, isPending } = useMutation({
    mutationFn: ({ path, query, ...file }: ApiFile) =>
      fileSharing.shareRemoteFile({
        ...file,
        url: buildApiUrl(path, query),
        headers: getAuthHeaders(),
      }),
    onError: (_, file) =>
      showToast({
        tone: 'danger',
        title: "We couldn't share that file.",
        action: { label: 'Retry', onPress: () => share(file) },
      }),
  });

  function share(file: ApiFile): void {
    if (!onlineManager.isOnline()) return showOfflineToast();
    dismissErrorToast();
    mutate(file);
  }

  return { share, isPending };
}
