import { formatRoundedDuration, joinDetails } from '@/lib/format';
import type { SaveReason } from '@/stores/logStore';
import type { WriteKind } from '@/stores/pendingWrites';

import { useStores } from '../useStores';
import { useSubscription } from '../useSubscription';

const STOP_REASONS: Partial<Record<SaveReason, string>> = {
  background: 'Stopped when you left the app',
  interrupted: 'Stopped by a call or another app',
  route: 'Stopped when the headphones changed',
  feedback: 'Stopped to protect your ears',
  failed: 'Stopped when the audio failed',
};

const WRITE_SUBJECTS: Record<WriteKind, string> = {
  session: 'This session',
  annotation: 'Your note',
  text: 'Your text',
  textDraft: 'Your draft',
  settings: 'Your settings',
  syllables: 'Your correction',
  calibration: 'Your calibration',
  entitlement: 'Your unlock',
};

/** Words the results that can arrive after their screen has closed. */
export function useResultToasts() {
  const { log, discardedSessions, writes, settings, storageRecovery, selectedSession, toasts } =
    useStores();

  useSubscription(log.onSave, ({ session, reason }) => {
    if (reason === 'restored') return toasts.show({ kind: 'done', text: 'Session restored' });
    const savedText = `Saved ${formatRoundedDuration(session.durationSec)}`;
    toasts.show({
      kind: 'done',
      text: reason === 'recovered' ? `${savedText} from last time` : savedText,
      detail: STOP_REASONS[reason],
      action: { label: 'Add a note', onPress: () => selectedSession.setState({ id: session.id }) },
    });
  });

  useSubscription(discardedSessions.subscribe, (reason) => {
    const minimum = formatRoundedDuration(settings.getState().value.minSessionSec);
    const detail = joinDetails([`Under ${minimum}`, STOP_REASONS[reason]]);
    toasts.show({ kind: 'note', text: 'Too short to save', detail });
  });

  useSubscription(writes.onFailure, (kind) =>
    toasts.show({
      kind: 'problem',
      text: `${WRITE_SUBJECTS[kind]} could not be stored yet`,
      action: { label: 'Retry', onPress: storageRecovery.retryAll },
    }),
  );
}
