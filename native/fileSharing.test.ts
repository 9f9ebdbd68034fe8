import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileSharing } from './fileSharing';

const mockDeleteDirectory = jest.fn();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: class {
    exists = true;
    create = jest.fn();
    delete = mockDeleteDirectory;
    uri;
    constructor(...parts: string[]) {
      this.uri = parts.join('/');
    }
  },
  File: class {
    static downloadFileAsync = jest.fn();
    uri;
    constructor(directory: { uri: string }, name: string) {
      this.uri = `${directory.uri}/${name}`;
    }
  },
}));

const downloadFileAsync = jest.mocked(File.downloadFileAsync);
const remoteFile = {
  url: 'http://api.test/invoices/1/pdf',
  headers: { Authorization: 'Bearer token' },
  fileName: 'INV-1.pdf',
  mimeType: 'application/pdf',
};

beforeEach(() => {
  jest.clearAllMocks();
  downloadFileAsync.mockImplementation(async (_, destination) => destination as File);
});
afterEach(() => jest.useRealTimers());

it('downloads with the headers and shares the local file', async () => {
  await fileSharing.shareRemoteFile(remoteFile);
  expect(downloadFileAsync).toHaveBeenCalledWith(
    remoteFile.url,
    expect.anything(),
    expect.objectContaining({ headers: remoteFile.headers }),
  );
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/shared-files/INV-1.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

it('deletes the previously shared file', async () => {
  await fileSharing.shareRemoteFile(remoteFile);
  expect(mockDeleteDirectory).toHaveBeenCalledTimes(1);
});

it('shares nothing when the download fails', async () => {
  downloadFileAsync.mockRejectedValue(new Error('response has status 403'));
  await expect(fileSharing.shareRemoteFile(remoteFile)).rejects.toThrow('403');
  expect(shareAsync).not.toHaveBeenCalled();
});

it('aborts only after 15 s without progress', () => {
  jest.useFakeTimers();
  downloadFileAsync.mockReturnValue(new Promise(() => undefined));
  void fileSharing.shareRemoteFile(remoteFile);
  const options = downloadFileAsync.mock.calls[0]?.[2];

  jest.advanceTimersByTime(14_000);
  options?.onProgress?.({ bytesWritten: 1, totalBytes: 2 });
  jest.advanceTimersByTime(14_000);
  expect(options?.signal?.aborted).toBe(false);
  jest.advanceTimersByTime(1000);
  expect(options?.signal?.aborted).toBe(true);
});
