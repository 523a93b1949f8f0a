import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Icon, AppPressable, useSurface, AppText } from '@/components/ui';
import type { PacerController } from '@/stores/practice/pacerController';
import { CORNER, GAP } from '@/theme';
import type { PacedContent } from '@/types/content';

interface Props {
  set: PacedContent;
  pacer: PacerController;
  onPress(): void;
}

export function SetPicker({ set, pacer, onPress }: Props) {
  const surface = useSurface();
  // Deferred, so that the counter does not delay the first highlight of a sentence.
  const sentenceIndex = useDeferredValue(useStore(pacer, ({ step }) => step.sentenceIndex));
  const sentenceCount = useStore(pacer, ({ sentences }) => sentences.length);
  const position = set.sentences && `${sentenceIndex + 1} of ${sentenceCount}`;

  return (
    <AppPressable
      aria-label={position ? `Exercise: ${set.title}, ${position}` : `Exercise: ${set.title}`}
      onPress={onPress}
      style={[styles.picker, surface]}
    >
      <AppText variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.title}>
        {set.title}
      </AppText>
      {position && (
        <AppText variant="smallStrong" tone="soft" tabular maxFontSizeMultiplier={1.2}>
          {position}
        </AppText>
      )}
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
