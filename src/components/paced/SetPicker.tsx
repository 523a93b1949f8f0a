import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { GroupLabel, Icon, Sheet, Tappable, useSurface, Words } from '@/components/ui';
import { PACED_SETS } from '@/content/catalogue';
import type { PlaceStore } from '@/hooks/practice/usePacer';
import { CORNER, GAP } from '@/theme';
import type { PacedSet } from '@/types/content';

import { SetOption } from './SetOption';

interface Props {
  set: PacedSet;
  textSets: PacedSet[];
  place: PlaceStore;
  onChoose(set: PacedSet): void;
}

export function SetPicker({ set, textSets, place, onChoose }: Props) {
  const [open, setOpen] = useState(false);
  const surface = useSurface();
  const position = `${useStore(place, (now) => now.sentence) + 1} of ${set.sentences.length}`;

  const offer = (option: PacedSet) => (
    <SetOption
      key={option.id}
      set={option}
      chosen={option.id === set.id}
      onChoose={() => {
        onChoose(option);
        setOpen(false);
      }}
    />
  );

  return (
    <>
      <Tappable
        aria-label={`Exercise: ${set.title}, ${position}`}
        onPress={() => setOpen(true)}
        style={[styles.picker, surface]}
      >
        <Words as="strong" numberOfLines={1} style={styles.title}>
          {set.title}
        </Words>
        <Words as="smallStrong" tone="soft" tabular>
          {position}
        </Words>
        <Icon name="chevron-down" size={16} />
      </Tappable>
      {open && (
        <Sheet title="Exercises" onClose={() => setOpen(false)}>
          <Words tone="soft">Choose a set, or tap its suggested rate to use that too.</Words>
          {PACED_SETS.map(offer)}
          <GroupLabel>From Read aloud</GroupLabel>
          {textSets.map(offer)}
        </Sheet>
      )}
    </>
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
