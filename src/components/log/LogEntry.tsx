import { TOOLS } from '@/components/practice/tools';
import { AppText, IconDisc, ListRow } from '@/components/ui';
import { useDeleteSession } from '@/hooks/log/useDeleteSession';
import { useSessionDetails } from '@/hooks/log/useSessionDetails';
import { useStores } from '@/hooks/useStores';
import { formatRoundedDuration, joinDetails } from '@/lib/format';
import { RATING_NAMES } from '@/lib/log/formatSession';
import type { Session } from '@/lib/schemas';

import { SwipeToDelete } from './SwipeToDelete';

export function LogEntry({ session }: { session: Session }) {
  const { selectedSession } = useStores();
  const deleteSession = useDeleteSession();
  const { name, icon } = TOOLS[session.tool];
  const details = useSessionDetails(session);
  const duration = formatRoundedDuration(session.durationSec);
  const annotation = joinDetails([session.rating && RATING_NAMES[session.rating], session.note]);

  return (
    <SwipeToDelete onDelete={() => deleteSession(session)}>
      <ListRow
        testID="log-entry"
        title={name}
        detail={details}
        aria-label={joinDetails([`${name}, ${duration}, ${details}`, annotation])}
        leading={<IconDisc name={icon} tone={session.tool} />}
        trailing={
          <AppText variant="action" maxFontSizeMultiplier={1.3}>
            {duration}
          </AppText>
        }
        onPress={() => selectedSession.setState({ id: session.id })}
        accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' && deleteSession(session)
        }
      >
        {annotation !== '' && (
          <AppText variant="small" numberOfLines={2}>
            {annotation}
          </AppText>
        )}
      </ListRow>
    </SwipeToDelete>
  );
}
