import { View } from 'react-native';
import { useStore } from 'zustand';

import { TOOLS } from '@/components/practice/tools';
import { AppText, Chip, PillButton, Row, Sheet, SheetSection, TextButton } from '@/components/ui';
import { useDeleteSession } from '@/hooks/log/useDeleteSession';
import { useRepeatSession } from '@/hooks/log/useRepeatSession';
import { useSessionDetails } from '@/hooks/log/useSessionDetails';
import { useLog, useStores } from '@/hooks/useStores';
import { formatExactDuration } from '@/lib/format';
import { formatDayHeading } from '@/lib/log/days';
import { RATING_NAMES } from '@/lib/log/formatSession';
import type { Rating, Session } from '@/lib/schemas';
import { AccentContext, GAP } from '@/theme';

import { NoteField } from './NoteField';

const RATINGS: Rating[] = ['hard', 'neutral', 'easy'];

function SelectedSessionSheet({ session, onClose }: { session: Session; onClose(): void }) {
  const { log } = useStores();
  const today = useLog((state) => state.today);
  const details = useSessionDetails(session);
  const repeatSession = useRepeatSession();
  const deleteSession = useDeleteSession();

  function toggleRating(rating: Rating) {
    log.updateSession(session.id, { rating: rating === session.rating ? undefined : rating });
  }

  function handleRepeat() {
    onClose();
    repeatSession(session);
  }

  function handleDelete() {
    onClose();
    void deleteSession(session);
  }

  return (
    <Sheet title={TOOLS[session.tool].name} onClose={onClose}>
      <View>
        <AppText variant="title" tone="accent">
          {formatExactDuration(session.durationSec)}
        </AppText>
        <AppText variant="small" tone="soft">
          {formatDayHeading(session.localDate, today)} · {details}
        </AppText>
      </View>
      <SheetSection title="How did speaking feel?">
        <Row gap={GAP.small}>
          {RATINGS.map((rating) => (
            <Chip
              key={rating}
              fit="fill"
              text={RATING_NAMES[rating]}
              selected={rating === session.rating}
              onPress={() => toggleRating(rating)}
            />
          ))}
        </Row>
      </SheetSection>
      <NoteField session={session} />
      <Row>
        <PillButton label="Practise again" icon="refresh" dismisses onPress={handleRepeat} />
      </Row>
      <TextButton label="Delete session" tone="danger" dismisses onPress={handleDelete} />
    </Sheet>
  );
}

/** Opens over any screen for the session selected in the log or from the "Saved" toast. */
export function SessionSheet() {
  const { selectedSession } = useStores();
  const selectedId = useStore(selectedSession, (state) => state.id);
  const session = useLog(({ sessions }) =>
    selectedId === null ? undefined : sessions.find(({ id }) => id === selectedId),
  );
  if (!session) return null;
  return (
    <AccentContext value={session.tool}>
      <SelectedSessionSheet
        key={session.id}
        session={session}
        onClose={() => selectedSession.setState({ id: null })}
      />
    </AccentContext>
  );
}
