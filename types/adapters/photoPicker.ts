export type PhotoSource = 'camera' | 'library';

export type PhotoResult =
  /** `file` can be appended to a FormData. */
  { status: 'picked'; file: Blob } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPickerAdapter {
  pickPhoto: (source: PhotoSource) => Promise<PhotoResult>;
  openSettings: () => Promise<void>;
}
