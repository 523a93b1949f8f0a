import { TOOLS } from '@/components/practice/tools';
import { PillButton, Row, Sheet, Words } from '@/components/ui';
import { useLog, useStores } from '@/hooks/useStores';
import { dayHeading } from '@/lib/log/days';
import { sessionFacts } from '@/lib/log/describe';
import type { Session } from '@/lib/records';
import { exactLength } from '@/lib/wording';

export function EntrySheet({ session, onClose }: { session: Session; onClose(): void }) {
  const { log } = useStores();
  const today = useLog((state) => state.today);

  function remove() {
    onClose();
    void log.remove(session);
  }

  return (
    <Sheet title={TOOLS[session.tool].name} onClose={onClose}>
      <Words as="title" tone={session.tool}>
        {exactLength(session.durationSec)}
      </Words>
      <Words tone="soft">
        {dayHeading(session.localDate, today)} · {sessionFacts(session)}
      </Words>
      <Row>
        <PillButton label="Delete session" icon="trash" tone="danger" onPress={remove} />
      </Row>
    </Sheet>
  );
}
