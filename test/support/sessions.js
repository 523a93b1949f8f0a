import { NO_DETAILS } from '@/lib/records';

let made = 0;

export function sessionOn(localDate, fields = {}) {
  return {
    id: `session-${++made}`,
    tool: 'daf',
    startedAt: new Date(`${localDate}T09:30:00`).toISOString(),
    localDate,
    durationSec: 120,
    ...NO_DETAILS,
    delayMs: 75,
    ...fields,
  };
}
