import type { FileSharingAdapter } from '@/types/adapters/fileSharing';

export function createFakeFileSharing(): FileSharingAdapter {
  return { shareRemoteFile: jest.fn(async () => undefined) };
}
