import { View } from 'react-native';

import { OptionRow, SheetSection, SwitchRow } from '@/components/ui';
import { useTickSetting } from '@/hooks/practice/useTickSetting';
import { useVisitSetting } from '@/hooks/useStores';
import type { VisitSettings } from '@/stores/practice/visitSettings';

import { SENTENCE_MODES } from './sentenceModes';

interface Props {
  settings: VisitSettings;
  modeSetting: 'pacedSentenceMode' | 'readSentenceMode';
}

/** The part of the Options sheet that Paced speech and the Reader share. */
export function PacerOptions({ settings, modeSetting }: Props) {
  const sentenceMode = useVisitSetting(settings, modeSetting);
  const tick = useTickSetting(settings);
  return (
    <SheetSection title="After each sentence">
      <View>
        {SENTENCE_MODES.map(({ mode, ...text }) => (
          <OptionRow
            key={mode}
            {...text}
            selected={mode === sentenceMode.value}
            onPress={() => sentenceMode.onChange(mode)}
          />
        ))}
      </View>
      <SwitchRow label="Tick on each beat" icon="musical-note-outline" {...tick} />
    </SheetSection>
  );
}
