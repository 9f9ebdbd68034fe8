import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

import type { PhotoPickerAdapter, PhotoResult } from '@/types/adapters/photoPicker';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  // Keeps the upload within the request timeout on a mobile connection.
  quality: 0.5,
  // Makes iOS convert HEIC, which the server does not read, to JPEG.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

function toPhotoResult({ assets }: ImagePicker.ImagePickerResult): PhotoResult {
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };
  // React Native's FormData uploads an object of this shape from disk.
  const file = {
    uri: asset.uri,
    name: asset.fileName ?? 'receipt.jpg',
    type: asset.mimeType ?? 'image/jpeg',
  };
  return { status: 'picked', file: file as unknown as Blob };
}

export const photoPicker: PhotoPickerAdapter = {
  async pickPhoto(source) {
    // The system's photo picker needs no permission.
    if (source === 'library') {
      return toPhotoResult(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
    }
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return { status: 'denied' };
    return toPhotoResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
  },
  openSettings: () => Linking.openSettings(),
};
