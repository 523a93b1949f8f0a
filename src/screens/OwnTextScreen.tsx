import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Missing } from '@/components/app/Missing';
import { PracticeLinks } from '@/components/texts/PracticeLinks';
import { SpokenSentenceRow } from '@/components/texts/SpokenSentenceRow';
import { SyllableSheet } from '@/components/texts/SyllableSheet';
import { AppText, RoundButton, Row, ScreenContainer, TextButton, TopBar } from '@/components/ui';
import { toSetId } from '@/content/catalogue';
import { useDeleteText } from '@/hooks/texts/useDeleteText';
import { useFontScale } from '@/hooks/useFontScale';
import { useFrame } from '@/hooks/useFrame';
import { useContent, useOwnTexts } from '@/hooks/useStores';
import { GAP, LIST_DRAW_DISTANCE } from '@/theme';
import type { ScreenProps } from '@/types/navigation';
import type { SpokenWord } from '@/types/practiceText';

export function OwnTextScreen({ navigation, route }: ScreenProps<'OwnText'>) {
  const { id } = route.params;
  const { columnGutter, isCompact } = useFrame();
  const deleteText = useDeleteText();
  const isLoaded = useOwnTexts((state) => state.isLoaded);
  const text = useOwnTexts(({ texts }) => texts.find((candidate) => candidate.id === id));
  const sentences = useContent((content) => content.findSet(toSetId(id))?.sentences);
  const [editedWord, setEditedWord] = useState<SpokenWord | null>(null);
  const [isDeleting, setIsDeleting] = useState(false);
  // Pinned links would leave too little space for the text on a short screen or with large type.
  const pinsLinks = useFontScale() < 1.3 && !isCompact;

  if (!text)
    return isLoaded && !isDeleting ? <Missing what="text" /> : <ScreenContainer accent="read" />;

  const handleDelete = async () => {
    setIsDeleting(true);
    if (await deleteText(text)) navigation.popTo('OwnTextList');
    else setIsDeleting(false);
  };

  return (
    <ScreenContainer accent="read">
      <TopBar title={text.title}>
        <RoundButton
          label="Edit"
          icon="create-outline"
          dismisses
          onPress={() => navigation.navigate('TextEditor', { id })}
        />
      </TopBar>
      <FlashList
        data={sentences}
        drawDistance={LIST_DRAW_DISTANCE}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: columnGutter }}
        ListHeaderComponent={
          <>
            {!pinsLinks && <PracticeLinks id={id} />}
            <Row spread>
              <AppText variant="small" tone="soft" style={styles.hint}>
                Tap a word to change how it is split.
              </AppText>
              <TextButton label="Delete" tone="danger" dismisses onPress={handleDelete} />
            </Row>
          </>
        }
        renderItem={({ item }) => <SpokenSentenceRow sentence={item} onWordPress={setEditedWord} />}
      />
      {pinsLinks && (
        <View style={{ paddingHorizontal: columnGutter, paddingBottom: GAP.page }}>
          <PracticeLinks id={id} />
        </View>
      )}
      {editedWord && <SyllableSheet word={editedWord} onClose={() => setEditedWord(null)} />}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  hint: { flex: 1 },
});
