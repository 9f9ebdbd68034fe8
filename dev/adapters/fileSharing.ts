import type { FileSharingAdapter } from '@/types/adapters/fileSharing';

/** Saves the file through the browser's download, in place of a share sheet. */
export const fileSharing: FileSharingAdapter = {
  async shareRemoteFile({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`url=${url} returned status=${response.status}`);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
