import { format } from 'date-fns/format';

import { findExercise, findText } from '@/content/catalogue';

import type { Session } from '../records';

/** When a session began, and the settings and counts saved with it. */
export function formatSessionDetails(session: Session): string {
  const { delayMs, rateSpm, wpm, gentleCount, suddenCount } = session;
  return [
    format(session.startedAt, 'HH:mm'),
    rateSpm !== null && `${rateSpm} SPM`,
    wpm !== null && `${wpm} wpm`,
    delayMs !== null && `${session.dafWhileReading ? 'DAF ' : ''}${delayMs} ms`,
    gentleCount !== null && `${gentleCount} gentle, ${suddenCount} too sudden`,
    findExercise(session.exerciseId)?.title,
    findText(session.textId)?.title,
  ]
    .filter(Boolean)
    .join(' · ');
}
