import type { SpeechAdapter } from '@/types/adapters/speech';

export function createFakeSpeech(): SpeechAdapter {
  return { speak: jest.fn(async () => undefined), stop: jest.fn(async () => undefined) };
}
