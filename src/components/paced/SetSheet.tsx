import { GroupLabel, Sheet, AppText } from '@/components/ui';
import { PACED_SETS } from '@/content/catalogue';
import type { PacedSet } from '@/types/content';

import { SetOption } from './SetOption';

interface Props {
  chosen: PacedSet;
  textSets: PacedSet[];
  onChoose(set: PacedSet): void;
  onClose(): void;
}

export function SetSheet({ chosen, textSets, onChoose, onClose }: Props) {
  const offer = (set: PacedSet) => (
    <SetOption
      key={set.id}
      set={set}
      chosen={set.id === chosen.id}
      onChoose={() => {
        onChoose(set);
        onClose();
      }}
    />
  );

  return (
    <Sheet title="Exercises" onClose={onClose}>
      <AppText tone="soft">Choose a set, or tap its suggested rate to use that too.</AppText>
      {PACED_SETS.map(offer)}
      <GroupLabel>From Read aloud</GroupLabel>
      {textSets.map(offer)}
    </Sheet>
  );
}
