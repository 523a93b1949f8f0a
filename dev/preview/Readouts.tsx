import { useStore } from 'zustand';

import type { Phone } from '../phone';

/** What the app has sent to the parts of a phone that a browser lacks. */
export function Readouts({ phone }: { phone: Phone }) {
  const { widget, vibrations, announcements } = useStore(phone);
  return (
    <dl>
      <dt>Widget</dt>
      <dd>
        {widget ? `streak ${widget.streakDays}, ${widget.todayMinutes} min today` : 'not written'}
      </dd>
      <dt>Vibrations</dt>
      <dd key={vibrations.length} className={vibrations.length > 0 ? 'buzz' : undefined}>
        {vibrations.length}
      </dd>
      <dt>Spoken</dt>
      <dd>{announcements.at(-1) ?? 'nothing'}</dd>
    </dl>
  );
}
