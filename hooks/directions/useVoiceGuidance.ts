import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '@/hooks/useAdapters';
import { useVoiceStore } from '@/stores/voiceStore';
import { selectAnnouncement } from '@/utils/announcements';

import type { ActiveRoute } from './useGuidance';

/** Speaks each announcement once. Unmuting repeats the current one. */
export function useVoiceGuidance(active: ActiveRoute | null): void {
  const { speech } = useAdapters();
  const isMuted = useVoiceStore((state) => state.isMuted);
  const announcement =
    active && !active.progress.isOffRoute ? selectAnnouncement(active.route, active.summary) : null;
  const speakAnnouncement = useEffectEvent(() => {
    if (announcement) void speech.speak(announcement.text);
  });

  useEffect(() => {
    if (!isMuted) speakAnnouncement();
  }, [active?.route, announcement?.key, isMuted]);

  useEffect(() => {
    if (!isMuted) return () => void speech.stop();
  }, [speech, isMuted]);
}
