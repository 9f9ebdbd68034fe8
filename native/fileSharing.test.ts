import { shareAsync } from 'expo-sharing';

import { downloadChunks } from '@/services/download';

import { fileSharing } from './fileSharing';

const mockDeleteDirectory = jest.fn();
const mockHandle = { writeBytes: jest.fn(), close: jest.fn() };

jest.mock('@/services/download', () => ({ downloadChunks: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  FileMode: { WriteOnly: 'w' },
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
    create = jest.fn();
    open = () => mockHandle;
    uri;
    constructor(directory: { uri: string }, name: string) {
      this.uri = `${directory.uri}/${name}`;
    }
  },
}));

const chunk = Uint8Array.of(1, 2);
const remoteFile = {
  url: 'http://api.test/invoices/1/pdf',
  headers: { Authorization: 'Bearer token' },
  fileName: 'INV-1.pdf',
  mimeType: 'application/pdf',
};

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(downloadChunks).mockImplementation(async (_, writeChunk) => writeChunk(chunk));
});

it('writes the download to a local file and shares it', async () => {
  await fileSharing.shareRemoteFile(remoteFile);
  expect(mockHandle.writeBytes).toHaveBeenCalledWith(chunk);
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/shared-files/INV-1.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

it('deletes the previously shared file', async () => {
  await fileSharing.shareRemoteFile(remoteFile);
  expect(mockDeleteDirectory).toHaveBeenCalledTimes(1);
});

it('closes the file and shares nothing when the download fails', async () => {
  jest.mocked(downloadChunks).mockRejectedValue(new Error('status=403'));
  await expect(fileSharing.shareRemoteFile(remoteFile)).rejects.toThrow('403');
  expect(mockHandle.close).toHaveBeenCalledTimes(1);
  expect(shareAsync).not.toHaveBeenCalled();
});
