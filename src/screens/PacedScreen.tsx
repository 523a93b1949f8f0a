import { useState } from 'react';

import { BeatStage } from '@/components/paced/BeatStage';
import { CurrentSentence } from '@/components/paced/CurrentSentence';
import { PacedControls } from '@/components/paced/PacedControls';
import { SetPicker } from '@/components/paced/SetPicker';
import { SetSheet } from '@/components/paced/SetSheet';
import { ElapsedTime } from '@/components/practice/ElapsedTime';
import { HelpButton } from '@/components/practice/HelpButton';
import { ToolLayout } from '@/components/practice/ToolLayout';
import { ScreenContainer, PillButton, RoundButton, Row, TopBar } from '@/components/ui';
import { usePacedSpeech } from '@/hooks/tools/usePacedSpeech';
import { useFrame } from '@/hooks/useFrame';

export function PacedScreen() {
  const paced = usePacedSpeech();
  const [choosing, setChoosing] = useState(false);
  const { actionHeight } = useFrame();
  const { practice, phase, place } = paced;
  const idle = phase === 'idle';
  const paused = phase === 'paused';

  return (
    <ScreenContainer accent="paced" bloom="middle">
      <TopBar title="Paced speech">
        <HelpButton tool="paced" />
      </TopBar>
      <ToolLayout
        status={
          <Row spread>
            <SetPicker set={paced.set} place={place} onPress={() => setChoosing(true)} />
            <ElapsedTime practice={practice} />
          </Row>
        }
        stage={
          <>
            <BeatStage
              place={place}
              running={phase === 'running'}
              pulseProgress={paced.pulseProgress}
              onRestart={paced.restartSentence}
              onSkip={paced.skipSentence}
            />
            <CurrentSentence script={paced.script} place={place} lit={!idle} />
          </>
        }
        controls={<PacedControls />}
        actions={
          <>
            <RoundButton
              label={paused ? 'Resume' : 'Pause'}
              icon={paused ? 'play' : 'pause'}
              size={actionHeight}
              disabled={idle}
              onPress={paused ? practice.run : practice.pause}
            />
            <PillButton
              label={idle ? 'Start' : 'Stop'}
              icon={idle ? 'play' : 'stop'}
              onPress={idle ? paced.start : practice.end}
            />
          </>
        }
      />
      {choosing && (
        <SetSheet
          chosen={paced.set}
          textSets={paced.textSets}
          onChoose={paced.chooseSet}
          onClose={() => setChoosing(false)}
        />
      )}
    </ScreenContainer>
  );
}
