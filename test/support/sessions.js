import { DEFAULT_SESSION_DETAILS } from '@/lib/schemas';

let made = 0;

export function sessionOn(localDate, fields = {}) {
  return {
    id: `session-${++made}`,
    tool: 'daf',
    startedAt: new Date(`${localDate}T09:30:00`).toISOString(),
    localDate,
    durationSec: 120,
    ...DEFAULT_SESSION_DETAILS,
    delayMs: 75,
    ...fields,
  };
}
