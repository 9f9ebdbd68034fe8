import type { DatePickerAdapter } from './datePicker';
import type { FileSharingAdapter } from './fileSharing';
import type { KeepAwakeAdapter } from './keepAwake';
import type { LinksAdapter } from './links';
import type { LocationAdapter } from './location';
import type { MapAdapter } from './map';
import type { NetworkAdapter } from './network';
import type { PhotoPickerAdapter } from './photoPicker';
import type { PushAdapter } from './push';
import type { SecureStorageAdapter } from './secureStorage';
import type { SpeechAdapter } from './speech';

/** The device capabilities that an entry point passes to the app root. */
export interface Adapters {
  datePicker: DatePickerAdapter;
  fileSharing: FileSharingAdapter;
  keepAwake: KeepAwakeAdapter;
  links: LinksAdapter;
  location: LocationAdapter;
  map: MapAdapter;
  network: NetworkAdapter;
  photoPicker: PhotoPickerAdapter;
  push: PushAdapter;
  secureStorage: SecureStorageAdapter;
  speech: SpeechAdapter;
}
