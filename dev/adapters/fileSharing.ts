import { downloadChunks } from '@/services/download';
import type { FileSharingAdapter } from '@/types/adapters/fileSharing';

/** Saves the file through the browser's download, in place of a share sheet. */
export const fileSharing: FileSharingAdapter = {
  async shareRemoteFile(file) {
    const chunks: BlobPart[] = [];
    await downloadChunks(file, (chunk) => chunks.push(chunk));
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob(chunks, { type: file.mimeType }));
    link.download = file.fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
