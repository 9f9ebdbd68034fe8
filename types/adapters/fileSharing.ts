export interface RemoteFile {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
}

export interface FileSharingAdapter {
  /** Downloads the file and opens the share sheet. Rejects if the download fails or stalls. */
  shareRemoteFile(file: RemoteFile): Promise<void>;
}
