import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { TOOLS } from '@/components/practice/tools';
import { Icon, IconDisc, ListRow, Words } from '@/components/ui';
import { useStores } from '@/hooks/useStores';
import { sessionFacts } from '@/lib/log/describe';
import type { Session } from '@/lib/records';
import { lengthInWords } from '@/lib/wording';

const SWIPE_WIDTH = 140;

/** Follows the row in from the edge, since the row has no ground to hide it under. */
function DeleteHint({ offset }: { offset: SharedValue<number> }) {
  const follow = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() + SWIPE_WIDTH }],
  }));
  return (
    <View style={styles.reach} aria-hidden>
      <Animated.View style={[styles.hint, follow]}>
        <Icon name="trash" tone="danger" />
        <Words as="strong" tone="danger">
          Delete
        </Words>
      </Animated.View>
    </View>
  );
}

export function LogEntry({
  session,
  onOpen,
}: {
  session: Session;
  onOpen(session: Session): void;
}) {
  const { log } = useStores();
  const { name, icon } = TOOLS[session.tool];
  const facts = sessionFacts(session);
  const length = lengthInWords(session.durationSec);
  const swipeable = useRef<SwipeableMethods>(null);
  // A swipe made with a mouse also ends in a click.
  const beingSwiped = useRef<Session>(null);

  async function removeSwiped() {
    await log.remove(session);
    beingSwiped.current = null;
    // The row is still here if the delete failed.
    swipeable.current?.close();
  }

  return (
    <ReanimatedSwipeable
      // The list recycles rows, and would hand an open one to another session.
      key={session.id}
      renderRightActions={(_progress, offset) => <DeleteHint offset={offset} />}
      ref={swipeable}
      onSwipeableOpenStartDrag={() => (beingSwiped.current = session)}
      onSwipeableClose={() => (beingSwiped.current = null)}
      onSwipeableOpen={removeSwiped}
    >
      <ListRow
        testID="log-entry"
        title={name}
        detail={facts}
        aria-label={`${name}, ${length}, ${facts}`}
        leading={<IconDisc name={icon} tone={session.tool} />}
        trailing={<Words as="action">{length}</Words>}
        onPress={() => beingSwiped.current !== session && onOpen(session)}
        accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
        onAccessibilityAction={() => log.remove(session)}
      />
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  reach: { width: SWIPE_WIDTH },
  hint: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
});
