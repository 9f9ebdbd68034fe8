import type { KeepAwakeAdapter } from './keepAwake';
import type { LinksAdapter } from './links';
import type { LocationAdapter } from './location';
import type { MapAdapter } from './map';
import type { NetworkAdapter } from './network';
import type { SecureStorageAdapter } from './secureStorage';
import type { SpeechAdapter } from './speech';

/** The device capabilities that an entry point passes to the app root. */
export interface Adapters {
  keepAwake: KeepAwakeAdapter;
  links: LinksAdapter;
  location: LocationAdapter;
  map: MapAdapter;
  network: NetworkAdapter;
  secureStorage: SecureStorageAdapter;
  speech: SpeechAdapter;
}
