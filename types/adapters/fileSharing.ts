export interface RemoteFile {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
}

export interface FileSharingAdapter {
  /** Downloads the file and opens the share sheet. A failed download throws ApiError. */
  shareRemoteFile(file: RemoteFile): Promise<void>;
}
