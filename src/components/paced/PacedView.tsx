import { useLayoutEffect, useState } from 'react';

import { AudioWarnings } from '@/components/audio/AudioWarnings';
import { PacerSoundSheet } from '@/components/pacer/PacerSoundSheet';
import { ReadyButton } from '@/components/pacer/ReadyButton';
import { ElapsedTime } from '@/components/practice/ElapsedTime';
import { HelpButton } from '@/components/practice/HelpButton';
import { ToolLayout } from '@/components/practice/ToolLayout';
import { DeckSheet } from '@/components/questions/DeckSheet';
import { QuestionPrompt } from '@/components/questions/QuestionPrompt';
import { PillButton, RoundButton, Row, ScreenContainer, TopBar } from '@/components/ui';
import { usePacerPractice } from '@/hooks/practice/usePacerPractice';
import { usePacerSheets } from '@/hooks/practice/usePacerSheets';
import { useQuestionRotation } from '@/hooks/practice/useQuestionRotation';
import { useRateSuggestion } from '@/hooks/practice/useRateSuggestion';
import { useFrame } from '@/hooks/useFrame';
import { useStores } from '@/hooks/useStores';
import type { VisitSettings } from '@/stores/practice/visitSettings';
import { createPacedTool } from '@/stores/tools/pacedTool';
import type { PacedContent } from '@/types/content';

import { BeatStage } from './BeatStage';
import { CurrentSentence } from './CurrentSentence';
import { PacedControls } from './PacedControls';
import { PacedOptionsSheet } from './PacedOptionsSheet';
import { SetPicker } from './SetPicker';
import { SetSheet } from './SetSheet';

interface Props {
  set: PacedContent;
  settings: VisitSettings;
  startsWithDaf: boolean;
}

export function PacedView({ set, settings, startsWithDaf }: Props) {
  const stores = useStores();
  const { actionHeight } = useFrame();
  const [practice] = useState(() => createPacedTool(stores, settings, set));
  const { phase, isDafOn, isOpening, problems } = usePacerPractice(practice, startsWithDaf);
  const { openSheet, showSheet, closeSheet } = usePacerSheets(practice);
  const { pacer, session } = practice;
  const isIdle = phase === 'idle';
  const isPaused = phase === 'paused';
  const hasSentences = set.sentences !== null;
  const suggestRate = useRateSuggestion(settings);
  useQuestionRotation(!isIdle && !hasSentences);
  useLayoutEffect(() => practice.loadSet(set), [practice, set]);

  return (
    <ScreenContainer accent="paced" glow="middle">
      <TopBar title="Paced speech">
        <HelpButton topic="paced" />
      </TopBar>
      <ToolLayout
        status={
          <>
            <Row spread>
              <SetPicker set={set} pacer={pacer} onPress={() => showSheet('sets')} />
              <ElapsedTime session={session} />
            </Row>
            {openSheet !== 'options' && <AudioWarnings problems={problems} />}
          </>
        }
        stage={
          <>
            <BeatStage practice={practice} hasSentences={hasSentences} />
            {hasSentences ? (
              <CurrentSentence pacer={pacer} />
            ) : (
              <QuestionPrompt onChooseDeck={() => showSheet('decks')} />
            )}
          </>
        }
        stageAction={
          hasSentences && <ReadyButton practice={practice} modeSetting="pacedSentenceMode" />
        }
        controls={
          <PacedControls
            isPaused={isPaused}
            settings={settings}
            isDafOn={isDafOn}
            onShowSheet={showSheet}
          />
        }
        actions={
          <>
            <RoundButton
              label={isPaused ? 'Resume' : 'Pause'}
              icon={isPaused ? 'play' : 'pause'}
              size={actionHeight}
              isActive={isPaused}
              disabled={isIdle}
              onPress={isPaused ? practice.start : practice.pause}
            />
            <PillButton
              label={isIdle ? 'Start' : 'Stop'}
              icon={isIdle ? 'play' : 'stop'}
              busy={isOpening}
              onPress={isIdle ? practice.start : () => practice.stop('user')}
            />
          </>
        }
      />
      {openSheet === 'sets' && (
        <SetSheet
          settings={settings}
          selectedId={set.id}
          onSuggestRate={suggestRate}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'options' && (
        <PacedOptionsSheet
          practice={practice}
          isDafOn={isDafOn}
          problems={problems}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'sound' && <PacerSoundSheet settings={settings} onClose={closeSheet} />}
      {openSheet === 'decks' && <DeckSheet canTurnOff={false} onClose={closeSheet} />}
    </ScreenContainer>
  );
}
