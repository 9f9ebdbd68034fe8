import type { Adapters } from '@/types/adapters';

import { datePicker } from './datePicker';
import { fileSharing } from './fileSharing';
import { keepAwake } from './keepAwake';
import { links } from './links';
import { location } from './location';
import { map } from './map';
import { network } from './network';
import { photoPicker } from './photoPicker';
import { push } from './push';
import { secureStorage } from './secureStorage';
import { speech } from './speech';

export const browserAdapters: Adapters = {
  datePicker,
  fileSharing,
  keepAwake,
  links,
  location,
  map,
  network,
  photoPicker,
  push,
  secureStorage,
  speech,
};
