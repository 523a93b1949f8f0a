import { TOOLS } from '@/components/practice/tools';
import { IconDisc, ListRow, Words } from '@/components/ui';
import { useStores } from '@/hooks/useStores';
import { sessionFacts } from '@/lib/log/describe';
import type { Session } from '@/lib/records';
import { lengthInWords } from '@/lib/wording';

import { SwipeToDelete } from './SwipeToDelete';

interface Props {
  session: Session;
  onOpen(session: Session): void;
}

export function LogEntry({ session, onOpen }: Props) {
  const { log } = useStores();
  const { name, icon } = TOOLS[session.tool];
  const facts = sessionFacts(session);
  const length = lengthInWords(session.durationSec);
  const deleteSession = () => log.remove(session);

  return (
    <SwipeToDelete onDelete={deleteSession}>
      <ListRow
        testID="log-entry"
        title={name}
        detail={facts}
        aria-label={`${name}, ${length}, ${facts}`}
        leading={<IconDisc name={icon} tone={session.tool} />}
        trailing={<Words as="action">{length}</Words>}
        onPress={() => onOpen(session)}
        accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' && deleteSession()
        }
      />
    </SwipeToDelete>
  );
}
