import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { downloadChunks } from '@/services/download';
import type { FileSharingAdapter, RemoteFile } from '@/types/adapters/fileSharing';

const DIRECTORY_NAME = 'shared-files';

/** The receiving app reads a file after the sheet closes, so it is deleted on the next share. */
function createEmptyDirectory(): Directory {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

async function downloadFile(remoteFile: RemoteFile): Promise<string> {
  const destination = new File(createEmptyDirectory(), remoteFile.fileName);
  destination.create();
  const handle = destination.open(FileMode.WriteOnly);
  try {
    await downloadChunks(remoteFile, (chunk) => handle.writeBytes(chunk));
  } finally {
    handle.close();
  }
  return destination.uri;
}

export const fileSharing: FileSharingAdapter = {
  async shareRemoteFile(file) {
    const uri = await downloadFile(file);
    await shareAsync(uri, { mimeType: file.mimeType, dialogTitle: file.fileName });
  },
};
