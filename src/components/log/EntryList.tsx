import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';

import { GroupLabel, EmptyView, usePagePadding } from '@/components/ui';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useLog } from '@/hooks/useStores';
import { dayHeading } from '@/lib/log/days';
import { underDayHeadings } from '@/lib/log/sessions';
import type { Session } from '@/lib/records';
import { LIST_DRAW_DISTANCE } from '@/theme';

import { EntrySheet } from './EntrySheet';
import { LogEntry } from './LogEntry';

export function EntryList({ header }: { header?: ReactElement }) {
  const navigation = useRootNavigation();
  const padding = usePagePadding();
  const sessions = useLog((log) => log.sessions);
  const today = useLog((log) => log.today);
  const wholeLogRead = useLog((log) => log.summary !== null);
  const [opened, setOpened] = useState<Session | null>(null);
  const goHome = () => navigation.navigate('Tabs', { screen: 'Home' });

  return (
    <>
      <FlashList
        data={underDayHeadings(sessions)}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        getItemType={(row) => typeof row}
        drawDistance={LIST_DRAW_DISTANCE}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={padding}
        ListHeaderComponent={header}
        ListEmptyComponent={
          wholeLogRead ? (
            <EmptyView
              icon="stats-chart"
              title="No sessions yet — start any tool."
              action={{ label: 'Choose a tool', onPress: goHome }}
            />
          ) : null
        }
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <GroupLabel>{dayHeading(item, today)}</GroupLabel>
          ) : (
            <LogEntry session={item} onOpen={setOpened} />
          )
        }
      />
      {opened && <EntrySheet session={opened} onClose={() => setOpened(null)} />}
    </>
  );
}
