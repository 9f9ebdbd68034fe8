import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharingAdapter, RemoteFile } from '@/types/adapters/fileSharing';

const DIRECTORY_NAME = 'shared-files';
/** Measured from the last received data, so that a large export can take longer in total. */
const STALL_TIMEOUT_MS = 15_000;

/** The receiving app reads a file after the sheet closes, so it is deleted on the next share. */
function createEmptyDirectory(): Directory {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

async function downloadFile({ url, headers, fileName }: RemoteFile): Promise<string> {
  const destination = new File(createEmptyDirectory(), fileName);
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
  }

  restartTimer();
  try {
    const options = { headers, signal: controller.signal, onProgress: restartTimer };
    return (await File.downloadFileAsync(url, destination, options)).uri;
  } finally {
    clearTimeout(timer);
  }
}

export const fileSharing: FileSharingAdapter = {
  async shareRemoteFile(file) {
    const uri = await downloadFile(file);
    await shareAsync(uri, { mimeType: file.mimeType, dialogTitle: file.fileName });
  },
};
