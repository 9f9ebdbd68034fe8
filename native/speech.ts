import * as Speech from 'expo-speech';

import type { SpeechAdapter } from '@/types/adapters/speech';

export const speech: SpeechAdapter = {
  async speak(text) {
    await Speech.stop();
    // A separate audio session makes iOS lower other audio during the utterance.
    Speech.speak(text, { language: 'en-US', useApplicationAudioSession: false });
  },
  stop: () => Speech.stop(),
};
