export interface SpeechAdapter {
  /** Interrupts the current utterance: a late instruction is worse than a truncated one. */
  speak(text: string): Promise<void>;
  stop(): Promise<void>;
}
