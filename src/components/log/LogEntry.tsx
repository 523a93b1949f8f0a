import { TOOLS } from '@/components/practice/tools';
import { IconDisc, ListRow, AppText } from '@/components/ui';
import { useStores } from '@/hooks/useStores';
import { formatSessionDetails } from '@/lib/log/describe';
import type { Session } from '@/lib/records';
import { formatRoundedDuration } from '@/lib/format';

import { SwipeToDelete } from './SwipeToDelete';

interface Props {
  session: Session;
  onOpen(session: Session): void;
}

export function LogEntry({ session, onOpen }: Props) {
  const { log } = useStores();
  const { name, icon } = TOOLS[session.tool];
  const facts = formatSessionDetails(session);
  const length = formatRoundedDuration(session.durationSec);
  const deleteSession = () => log.remove(session);

  return (
    <SwipeToDelete onDelete={deleteSession}>
      <ListRow
        testID="log-entry"
        title={name}
        detail={facts}
        aria-label={`${name}, ${length}, ${facts}`}
        leading={<IconDisc name={icon} tone={session.tool} />}
        trailing={<AppText variant="action">{length}</AppText>}
        onPress={() => onOpen(session)}
        accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' && deleteSession()
        }
      />
    </SwipeToDelete>
  );
}
