import type { LinksAdapter } from './links';
import type { NetworkAdapter } from './network';
import type { SecureStorageAdapter } from './secureStorage';

/** The device capabilities that an entry point passes to the app root. */
export interface Adapters {
  links: LinksAdapter;
  network: NetworkAdapter;
  secureStorage: SecureStorageAdapter;
}
