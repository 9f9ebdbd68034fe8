import type { Adapters } from '@/types/adapters';

import { createFakeLinks } from './links';
import { createFakeNetwork } from './network';
import { createFakeSecureStorage } from './secureStorage';

export function createFakeAdapters(): Adapters {
  return {
    links: createFakeLinks(),
    network: createFakeNetwork(),
    secureStorage: createFakeSecureStorage(),
  };
}
