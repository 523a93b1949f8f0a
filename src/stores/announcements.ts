import type { Announcer } from '@/services/device';

// Android does not report the end of an announcement, so its duration is estimated.
const SPEECH_STARTUP_MS = 300;
const SPEECH_MS_PER_CHARACTER = 70;

/** Screen-reader announcements, with an estimate of when they end. */
export function createAnnouncements(announcer: Announcer) {
  let speechEndMs = -Infinity;

  return {
    announce(message: string, { queue } = { queue: false }) {
      if (!announcer.isScreenReaderOn()) return;
      const now = performance.now();
      const isQueued = queue || !announcer.canInterrupt;
      const startMs = isQueued ? Math.max(now, speechEndMs) : now;
      speechEndMs = startMs + SPEECH_STARTUP_MS + message.length * SPEECH_MS_PER_CHARACTER;
      announcer.announce(message, { queue });
    },

    /** Negative once the last announcement has ended. */
    getRemainingSpeechMs: () => speechEndMs - performance.now(),
  };
}
