import type { PhotoPickerAdapter, PhotoResult } from '@/types/adapters/photoPicker';

export function createFakePhotoPicker(
  result: PhotoResult = { status: 'cancelled' },
): PhotoPickerAdapter {
  return { pickPhoto: jest.fn(async () => result), openSettings: jest.fn(async () => undefined) };
}
