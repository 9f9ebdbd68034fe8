import type { Adapters } from '@/types/adapters';

import { links } from './links';
import { network } from './network';
import { secureStorage } from './secureStorage';

export const browserAdapters: Adapters = {
  links,
  network,
  secureStorage,
};
