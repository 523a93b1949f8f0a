import { View } from 'react-native';

import { OwnTextsLink } from '@/components/texts/OwnTextsLink';
import { GroupLabel, OptionRow, Sheet } from '@/components/ui';
import {
  formatLevelAndTopic,
  FREE_TALK,
  LEVELS,
  PACED_SETS,
  TEXTS,
  toSetId,
} from '@/content/catalogue';
import { useLastPractised } from '@/hooks/log/useLastPractised';
import { useOwnTexts, useUnlocked } from '@/hooks/useStores';
import { isContentAvailable } from '@/lib/access';
import { capitalize } from '@/lib/text/characters';
import type { VisitSettings } from '@/stores/practice/visitSettings';

/** The rest are reached through My texts. */
const RECENT_TEXT_COUNT = 5;

interface SetChoice {
  id: string;
  title: string;
  aim?: string;
  suggestedSpm?: number;
}

function SetRow({ choice, ...row }: { choice: SetChoice; selected: boolean; onPress(): void }) {
  const lastPractised = useLastPractised('setId', choice.id);
  const detail = [choice.aim, lastPractised && capitalize(lastPractised)]
    .filter(Boolean)
    .join('\n');
  return <OptionRow {...row} title={choice.title} detail={detail || undefined} />;
}

interface Props {
  settings: VisitSettings;
  selectedId: string;
  onSuggestRate(rateSpm: number): void;
  onClose(): void;
}

export function SetSheet({ settings, selectedId, onSuggestRate, onClose }: Props) {
  const isUnlocked = useUnlocked();
  const ownChoices = useOwnTexts((state) => state.texts)
    .slice(0, RECENT_TEXT_COUNT)
    .map(({ id, title }) => ({ id: toSetId(id), title }));
  const textChoices = TEXTS.filter((text) => isContentAvailable(text, isUnlocked)).map((text) => ({
    id: toSetId(text.id),
    title: text.title,
    aim: formatLevelAndTopic(text),
    suggestedSpm: LEVELS[text.level].suggestedSpm,
  }));

  function handleSelect({ id, suggestedSpm }: SetChoice) {
    settings.saveValue('pacedSetId', id);
    onClose();
    if (suggestedSpm) onSuggestRate(suggestedSpm);
  }

  const renderChoice = (choice: SetChoice) => (
    <SetRow
      key={choice.id}
      choice={choice}
      selected={choice.id === selectedId}
      onPress={() => handleSelect(choice)}
    />
  );

  return (
    <Sheet title="Exercises" onClose={onClose}>
      <View>
        <OwnTextsLink />
        {ownChoices.map(renderChoice)}
        <GroupLabel>Sets</GroupLabel>
        {[...PACED_SETS, FREE_TALK].map(renderChoice)}
        <GroupLabel>From Read aloud</GroupLabel>
        {textChoices.map(renderChoice)}
      </View>
    </Sheet>
  );
}
