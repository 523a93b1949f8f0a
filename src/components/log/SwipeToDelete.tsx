import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon, Row, AppText } from '@/components/ui';
import { GAP, SPRING } from '@/theme';

const ACTIVATION_THRESHOLD_DP = 12;
const DELETE_THRESHOLD_DP = 110;

interface Props {
  onDelete(): Promise<unknown>;
  children: ReactNode;
}

/** Calls `onDelete` on a left swipe. ReanimatedSwipeable is too slow to mount in every list row. */
export function SwipeToDelete({ onDelete, children }: Props) {
  const [isSwiping, setIsSwiping] = useState(false);
  const offsetX = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  async function finishSwipe(shouldDelete: boolean) {
    if (shouldDelete) {
      await onDelete();
      // FlashList recycles this row for another item, so offsetX resets without an animation.
      offsetX.set(0);
    } else {
      offsetX.set(withSpring(0, SPRING));
    }
    setIsSwiping(false);
  }

  const panGesture = Gesture.Pan()
    .withTestId('swipe-to-delete')
    .activeOffsetX(-ACTIVATION_THRESHOLD_DP)
    .failOffsetY([-ACTIVATION_THRESHOLD_DP, ACTIVATION_THRESHOLD_DP])
    .onStart(() => {
      'worklet';
      scheduleOnRN(setIsSwiping, true);
    })
    .onUpdate(({ translationX }) => {
      'worklet';
      offsetX.set(Math.min(0, translationX));
    })
    .onEnd(({ translationX }, success) => {
      'worklet';
      scheduleOnRN(finishSwipe, success && translationX < -DELETE_THRESHOLD_DP);
    });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        <Animated.View style={rowStyle}>
          {children}
          {isSwiping && (
            <Row gap={GAP.small} style={styles.deleteLabel}>
              <Icon name="trash" tone="danger" />
              <AppText variant="strong" tone="danger">
                Delete
              </AppText>
            </Row>
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  deleteLabel: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '100%',
    width: '100%',
    paddingLeft: GAP.page,
  },
});
