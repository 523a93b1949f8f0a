import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { GroupLabel, EmptyView, usePagePadding } from '@/components/ui';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useLog } from '@/hooks/useStores';
import { formatDayHeading } from '@/lib/log/days';
import { insertDayHeadings } from '@/lib/log/sessions';
import { LIST_DRAW_DISTANCE } from '@/theme';

import { LogEntry } from './LogEntry';

export function EntryList({ header }: { header?: ReactElement }) {
  const navigation = useRootNavigation();
  const padding = usePagePadding();
  const sessions = useLog((log) => log.sessions);
  const today = useLog((log) => log.today);
  const isLoaded = useLog((log) => log.isLoaded);
  const goHome = () => navigation.navigate('Tabs', { screen: 'Home' });

  return (
    <FlashList
      data={insertDayHeadings(sessions)}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => typeof row}
      drawDistance={LIST_DRAW_DISTANCE}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={padding}
      ListHeaderComponent={header}
      ListEmptyComponent={
        isLoaded ? (
          <EmptyView
            icon="stats-chart"
            title="No sessions yet — start any tool."
            action={{ label: 'Choose a tool', onPress: goHome }}
          />
        ) : null
      }
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <GroupLabel>{formatDayHeading(item, today)}</GroupLabel>
        ) : (
          <LogEntry session={item} />
        )
      }
    />
  );
}
