import { TOOLS } from '@/components/practice/tools';
import { PillButton, Row, Sheet, AppText } from '@/components/ui';
import { useLog, useStores } from '@/hooks/useStores';
import { dayHeading } from '@/lib/log/days';
import { formatSessionDetails } from '@/lib/log/describe';
import type { Session } from '@/lib/records';
import { formatExactDuration } from '@/lib/format';

export function EntrySheet({ session, onClose }: { session: Session; onClose(): void }) {
  const { log } = useStores();
  const today = useLog((state) => state.today);

  function remove() {
    onClose();
    void log.remove(session);
  }

  return (
    <Sheet title={TOOLS[session.tool].name} onClose={onClose}>
      <AppText variant="title" tone={session.tool}>
        {formatExactDuration(session.durationSec)}
      </AppText>
      <AppText tone="soft">
        {dayHeading(session.localDate, today)} · {formatSessionDetails(session)}
      </AppText>
      <Row>
        <PillButton label="Delete session" icon="trash" tone="danger" onPress={remove} />
      </Row>
    </Sheet>
  );
}
