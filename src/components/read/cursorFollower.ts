import type { FlashListRef } from '@shopify/flash-list';
import type { View } from 'react-native';
import { createStore } from 'zustand';

import { findBlockIndex, type ReaderBlock } from '@/lib/pace/readerBlocks';
import type { PacerController } from '@/stores/practice/pacerController';

/** The cursor's position as a fraction of the viewport's height. */
const VIEW_POSITION = 0.4;
/** A scroll this far away from the target offset is the user's own. */
const MANUAL_SCROLL_THRESHOLD_DP = 40;

interface MountedMarker {
  view: View;
  blockView: View;
  blockIndex: number;
}

/** Scrolls the Reader's list to the cursor, until the user scrolls it themselves. */
export function createCursorFollower(
  pacer: PacerController,
  blocks: ReaderBlock[],
  isAnimated: boolean,
) {
  const store = createStore(() => ({ isFollowing: true }));
  let list: FlashListRef<ReaderBlock> | null = null;
  let marker: MountedMarker | null = null;
  let viewportHeight = 0;
  let offsetY = 0;
  /** Null while the list computes the offset itself. */
  let target: { offsetY: number; minDistance: number } | null = null;

  function scrollToMarker({ view, blockView, blockIndex }: MountedMarker) {
    view.measureLayout(blockView, (_left, top, _width, height) => {
      if (!list || viewportHeight === 0) return;
      const blockY = list.getFirstItemOffset() + (list.getLayout(blockIndex)?.y ?? 0);
      const targetY = Math.max(0, blockY + top + height / 2 - viewportHeight * VIEW_POSITION);
      target = { offsetY: targetY, minDistance: Math.abs(targetY - offsetY) };
      if (target.minDistance > height / 4)
        list.scrollToOffset({ offset: targetY, animated: isAnimated });
    });
  }

  function stopFollowing() {
    store.setState({ isFollowing: false });
  }

  function resumeFollowing() {
    store.setState({ isFollowing: true });
    const index = findBlockIndex(blocks, pacer.getState().step);
    if (marker?.blockIndex === index) return scrollToMarker(marker);
    if (!list || index < 0 || viewportHeight === 0) return;

    // A visible block is mounted, so its marker scrolls to itself at the next render.
    const { startIndex, endIndex } = list.computeVisibleIndices();
    if (index >= startIndex && index <= endIndex) return;
    target = null;
    void list
      .scrollToIndex({ index, animated: false })
      .then(() => marker && scrollToMarker(marker));
  }

  return {
    ...store,
    stopFollowing,
    resumeFollowing,

    attachList(instance: FlashListRef<ReaderBlock> | null) {
      list = instance;
    },
    attachMarker(mounted: MountedMarker) {
      marker = mounted;
      if (store.getState().isFollowing) scrollToMarker(mounted);
      return () => {
        if (marker === mounted) marker = null;
      };
    },
    handleResize(height: number) {
      viewportHeight = height;
      resumeFollowing();
    },
    /** Detects the scrolls that send no drag event: a wheel, a keyboard or a screen reader. */
    handleScroll(newOffsetY: number) {
      offsetY = newOffsetY;
      if (!target) return;
      const distance = Math.abs(offsetY - target.offsetY);
      target.minDistance = Math.min(target.minDistance, distance);
      if (distance > target.minDistance + MANUAL_SCROLL_THRESHOLD_DP) stopFollowing();
    },
  };
}

export type CursorFollower = ReturnType<typeof createCursorFollower>;
