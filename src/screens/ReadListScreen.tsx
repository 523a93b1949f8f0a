import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';

import { HelpButton } from '@/components/practice/HelpButton';
import { TextFilters } from '@/components/read/TextFilters';
import { TextRow } from '@/components/read/TextRow';
import { OwnTextsLink } from '@/components/texts/OwnTextsLink';
import { ScreenContainer, GroupLabel, TopBar, usePagePadding } from '@/components/ui';
import { useFrame } from '@/hooks/useFrame';
import { filterTexts, type TextFilter } from '@/lib/texts';
import { formatCount } from '@/lib/format';
import { LIST_DRAW_DISTANCE } from '@/theme';

export function ReadListScreen() {
  const [filter, setFilter] = useState<TextFilter>({ level: null, topic: null });
  const { isWide } = useFrame();
  const { paddingHorizontal, paddingBottom } = usePagePadding();
  const texts = filterTexts(filter);
  // Half on the list and half on each cell, which also parts the columns.
  const halfGutter = { paddingHorizontal: paddingHorizontal / 2 };

  return (
    <ScreenContainer accent="read" omitsBottomInset>
      <TopBar title="Read aloud">
        <HelpButton topic="read" />
      </TopBar>
      <FlashList
        data={texts}
        numColumns={isWide ? 2 : 1}
        keyExtractor={(text) => text.id}
        drawDistance={LIST_DRAW_DISTANCE}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ ...halfGutter, paddingBottom }}
        ListHeaderComponent={
          <View style={halfGutter}>
            <OwnTextsLink />
            <TextFilters filter={filter} onChange={setFilter} />
            <GroupLabel>{formatCount(texts.length, 'text')}</GroupLabel>
          </View>
        }
        renderItem={({ item }) => (
          <View style={halfGutter}>
            <TextRow text={item} />
          </View>
        )}
      />
    </ScreenContainer>
  );
}
