import * as ImagePicker from 'expo-image-picker';

import { photoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const imagePicker = jest.mocked(ImagePicker);
const ASSET = { uri: 'file:///photo.jpg', width: 30, height: 40 };

function setCameraPermission(granted: boolean) {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({
    granted,
  } as ImagePicker.CameraPermissionResponse);
}

beforeEach(() => jest.clearAllMocks());

it('returns a camera photo as a form part', async () => {
  setCameraPermission(true);
  imagePicker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });

  expect(await photoPicker.pickPhoto('camera')).toEqual({
    status: 'picked',
    file: { uri: ASSET.uri, name: 'receipt.jpg', type: 'image/jpeg' },
  });
});

it('reports a denied camera permission', async () => {
  setCameraPermission(false);

  expect(await photoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
});

it('opens the library without requesting a permission', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });

  await photoPicker.pickPhoto('library');

  expect(imagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it('reports a cancelled picker', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhoto('library')).toEqual({ status: 'cancelled' });
});
