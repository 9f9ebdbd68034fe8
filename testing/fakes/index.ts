import type { Adapters } from '@/types/adapters';

import { createFakeDatePicker } from './datePicker';
import { createFakeFileSharing } from './fileSharing';
import { createFakeKeepAwake } from './keepAwake';
import { createFakeLinks } from './links';
import { createFakeLocation } from './location';
import { createFakeMap } from './map';
import { createFakeNetwork } from './network';
import { createFakePhotoPicker } from './photoPicker';
import { createFakePush } from './push';
import { createFakeSecureStorage } from './secureStorage';
import { createFakeSpeech } from './speech';

export function createFakeAdapters(): Adapters {
  return {
    datePicker: createFakeDatePicker(),
    fileSharing: createFakeFileSharing(),
    keepAwake: createFakeKeepAwake(),
    links: createFakeLinks(),
    location: createFakeLocation(),
    map: createFakeMap(),
    network: createFakeNetwork(),
    photoPicker: createFakePhotoPicker(),
    push: createFakePush(),
    secureStorage: createFakeSecureStorage(),
    speech: createFakeSpeech(),
  };
}
