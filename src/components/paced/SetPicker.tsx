import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Icon, AppPressable, useSurface, AppText } from '@/components/ui';
import type { PlaceStore } from '@/hooks/practice/usePacer';
import { CORNER, GAP } from '@/theme';
import type { PacedSet } from '@/types/content';

interface Props {
  set: PacedSet;
  place: PlaceStore;
  onPress(): void;
}

export function SetPicker({ set, place, onPress }: Props) {
  const surface = useSurface();
  // Deferred, so that the counter does not delay the first highlight of a sentence.
  const sentenceIndex = useDeferredValue(useStore(place, (state) => state.sentence));
  const position = `${sentenceIndex + 1} of ${set.sentences.length}`;

  return (
    <AppPressable
      aria-label={`Exercise: ${set.title}, ${position}`}
      onPress={onPress}
      style={[styles.picker, surface]}
    >
      <AppText variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.title}>
        {set.title}
      </AppText>
      <AppText variant="smallStrong" tone="soft" tabular maxFontSizeMultiplier={1.2}>
        {position}
      </AppText>
      <Icon name="chevron-down" size={16} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: GAP.small,
    paddingLeft: GAP.large,
    paddingRight: GAP.medium,
    borderRadius: CORNER.pill,
  },
  title: { flexShrink: 1 },
});
