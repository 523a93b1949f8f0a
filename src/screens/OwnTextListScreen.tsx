import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { StorageWarnings } from '@/components/app/StorageWarnings';
import { HelpButton } from '@/components/practice/HelpButton';
import { OwnTextRow } from '@/components/texts/OwnTextRow';
import {
  AppText,
  GroupLabel,
  Icon,
  ListRow,
  PillButton,
  Row,
  ScreenContainer,
  TopBar,
} from '@/components/ui';
import { OUTLINES } from '@/content/catalogue';
import { useFrame } from '@/hooks/useFrame';
import { useOwnTexts } from '@/hooks/useStores';
import { selectNewDrafts } from '@/stores/ownTextStore';
import { GAP, LIST_DRAW_DISTANCE } from '@/theme';
import type { ScreenProps } from '@/types/navigation';

export function OwnTextListScreen({ navigation }: ScreenProps<'OwnTextList'>) {
  const { columnGutter, isCompact } = useFrame();
  const state = useOwnTexts((ownTexts) => ownTexts);

  const outlines = (
    <>
      <GroupLabel>Start from an outline</GroupLabel>
      {OUTLINES.map(({ id, title }) => (
        <ListRow
          key={id}
          title={title}
          trailing={<Icon name="add" tone="soft" />}
          onPress={() => navigation.navigate('TextEditor', { outlineId: id })}
        />
      ))}
    </>
  );

  return (
    <ScreenContainer accent="read">
      <TopBar title="My texts">
        <HelpButton topic="ownTexts" />
      </TopBar>
      <FlashList
        data={[...selectNewDrafts(state), ...state.texts]}
        keyExtractor={(text) => text.id}
        drawDistance={LIST_DRAW_DISTANCE}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: columnGutter }}
        ListHeaderComponent={
          <View style={styles.header}>
            <AppText tone="soft" centred>
              The words that you need to say.{'\n'}They stay on this device.
            </AppText>
            <StorageWarnings />
          </View>
        }
        ListFooterComponent={state.isLoaded ? outlines : null}
        renderItem={({ item }) => <OwnTextRow text={item} />}
      />
      <Row
        style={{
          paddingHorizontal: columnGutter,
          paddingVertical: isCompact ? GAP.small : GAP.page,
        }}
      >
        <PillButton label="New text" icon="add" onPress={() => navigation.navigate('TextEditor')} />
      </Row>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  header: { gap: GAP.medium, paddingBottom: GAP.medium },
});
