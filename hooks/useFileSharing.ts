import { buildApiUrl, sendAuthorized } from '@/services/apiClient';

import { useAdapters } from './useAdapters';
import { useApiMutation } from './useApiMutation';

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
  const { submit, isPending } = useApiMutation({
    send: ({ path, query, ...file }: ApiFile) =>
      sendAuthorized((headers) =>
        fileSharing.shareRemoteFile({ ...file, url: buildApiUrl(path, query), headers }),
      ),
  });
  return { share: submit, isPending };
}
