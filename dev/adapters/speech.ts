import type { SpeechAdapter } from '@/types/adapters/speech';

export const speech: SpeechAdapter = {
  async speak(text) {
    speechSynthesis.cancel();
    speechSynthesis.speak(new SpeechSynthesisUtterance(text));
  },
  stop: async () => speechSynthesis.cancel(),
};
