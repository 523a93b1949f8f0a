import { FlashList } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { HighlightedSentence } from '@/components/pacer/HighlightedSentence';
import { WordFlow } from '@/components/pacer/WordFlow';
import { AppText, BottomFade, SmallButton } from '@/components/ui';
import { useFontScale } from '@/hooks/useFontScale';
import { useFrame } from '@/hooks/useFrame';
import { useSubscription } from '@/hooks/useSubscription';
import { buildReaderBlocks, type ReaderBlock } from '@/lib/pace/readerBlocks';
import type { PacerController } from '@/stores/practice/pacerController';
import { CORNER, GAP, LIST_DRAW_DISTANCE, usePalette } from '@/theme';
import type { ReaderContent } from '@/types/content';

import { createCursorFollower, type CursorFollower } from './cursorFollower';

/** At font scale 1. It grows with the font scale, so the visible line count stays the same. */
const MIN_HEIGHT = 130;

interface BlockProps {
  pacer: PacerController;
  follower: CursorFollower;
  block: ReaderBlock;
  blockIndex: number;
}

function TextBlock({ pacer, follower, block, blockIndex }: BlockProps) {
  const { isTablet, isCompact } = useFrame();
  const blockRef = useRef<View>(null);
  const scale = isTablet ? 1.2 : isCompact ? 0.86 : 1;
  const paddingTop = block.startsParagraph && blockIndex > 0 ? GAP.page * scale : 0;

  const handleMarkerMount = (view: View) =>
    blockRef.current
      ? follower.attachMarker({ view, blockView: blockRef.current, blockIndex })
      : undefined;

  return (
    <View ref={blockRef} collapsable={false} style={[styles.block, { paddingTop }]}>
      <WordFlow scale={scale}>
        {block.segments.map((segment) => (
          <HighlightedSentence
            key={segment.sentenceIndex}
            {...segment}
            pacer={pacer}
            variant="reading"
            scale={scale}
            spokenTone="faint"
            highlightTestID="active-word"
            outlinesCursor
            onUnitPress={(cursor) => pacer.moveTo(cursor, 'highlighted')}
            onMarkerMount={handleMarkerMount}
          />
        ))}
      </WordFlow>
    </View>
  );
}

function ReturnButton({ pacer, follower }: Pick<BlockProps, 'pacer' | 'follower'>) {
  const { raised } = usePalette();
  const isFollowing = useStore(follower, (state) => state.isFollowing);
  const hasHighlight = useStore(
    pacer,
    ({ isRunning, step }) => isRunning || step.phase === 'highlighted',
  );
  if (isFollowing || !hasHighlight) return null;
  return (
    <View style={[styles.returnButton, { backgroundColor: raised }]}>
      <SmallButton text="Back to the highlight" icon="locate" onPress={follower.resumeFollowing} />
    </View>
  );
}

/** The text, with only the blocks near the viewport mounted. */
export function ReaderText({ text, pacer }: { text: ReaderContent; pacer: PacerController }) {
  const isAnimated = !useReducedMotion();
  const minHeight = MIN_HEIGHT * Math.min(useFontScale(), 2);
  const [blocks] = useState(() => buildReaderBlocks(text.paragraphs, pacer.getState().sentences));
  const [follower] = useState(() => createCursorFollower(pacer, blocks, isAnimated));
  useSubscription(pacer.onJump, follower.resumeFollowing);

  return (
    <View
      style={[styles.container, { minHeight }]}
      onLayout={(event) => follower.handleResize(event.nativeEvent.layout.height)}
    >
      <View style={styles.viewport}>
        <FlashList
          ref={(list) => follower.attachList(list)}
          data={blocks}
          drawDistance={LIST_DRAW_DISTANCE}
          maintainVisibleContentPosition={{ disabled: true }}
          nestedScrollEnabled
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
          onScrollBeginDrag={follower.stopFollowing}
          onScroll={(event) => follower.handleScroll(event.nativeEvent.contentOffset.y)}
          ListHeaderComponent={
            text.scene ? (
              <AppText tone="accent" style={styles.scene}>
                {text.scene}
              </AppText>
            ) : null
          }
          renderItem={({ item, index }) => (
            <TextBlock
              key={index}
              pacer={pacer}
              follower={follower}
              block={item}
              blockIndex={index}
            />
          )}
        />
      </View>
      <BottomFade height={GAP.wide} />
      <ReturnButton pacer={pacer} follower={follower} />
    </View>
  );
}

const styles = StyleSheet.create({
  // About 60 characters a line.
  container: { flexGrow: 1, width: '100%', maxWidth: 800, alignSelf: 'center' },
  // Out of the flow, so that a long text does not stretch its parent; wider, for the marker's edge.
  viewport: { position: 'absolute', top: 0, bottom: 0, left: -GAP.small, right: -GAP.small },
  content: { paddingBottom: GAP.wide },
  block: { paddingHorizontal: GAP.small },
  scene: { paddingHorizontal: GAP.small, paddingBottom: GAP.medium },
  returnButton: {
    position: 'absolute',
    bottom: GAP.small,
    alignSelf: 'center',
    borderRadius: CORNER.pill,
  },
});
