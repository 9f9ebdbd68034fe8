import type { PhotoPickerAdapter } from '@/types/adapters/photoPicker';

/** The browser's file dialog stands in for both the camera and the library. */
export const photoPicker: PhotoPickerAdapter = {
  pickPhoto: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.oncancel = () => resolve({ status: 'cancelled' });
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { status: 'picked', file } : { status: 'cancelled' });
      };
      input.click();
    }),
  async openSettings() {},
};
