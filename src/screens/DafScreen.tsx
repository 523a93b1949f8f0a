import { useState } from 'react';
import { useStore } from 'zustand';

import { AudioWarnings } from '@/components/audio/AudioWarnings';
import { RouteBadge } from '@/components/audio/RouteBadge';
import { DafStage } from '@/components/daf/DafStage';
import { DelayControl } from '@/components/daf/DelayControl';
import { LevelControl } from '@/components/daf/LevelControl';
import { SoundSheet } from '@/components/daf/SoundSheet';
import { ElapsedTime } from '@/components/practice/ElapsedTime';
import { HelpButton } from '@/components/practice/HelpButton';
import { ToolLayout } from '@/components/practice/ToolLayout';
import { DeckSheet } from '@/components/questions/DeckSheet';
import { PillButton, RoundButton, Row, ScreenContainer, TopBar } from '@/components/ui';
import { useAudioStream } from '@/hooks/audio/useAudioStream';
import { useResolvedRoute } from '@/hooks/audio/useResolvedRoute';
import { useQuestionRotation } from '@/hooks/practice/useQuestionRotation';
import { useSessionPhase } from '@/hooks/practice/useSessionPhase';
import { useVisit } from '@/hooks/practice/useVisit';
import { useFrame } from '@/hooks/useFrame';
import { useCalibration, useSetting, useStores, useVisitSetting } from '@/hooks/useStores';
import { isRouteCalibrated } from '@/lib/route';
import { createDafTool } from '@/stores/tools/dafTool';
import type { ScreenProps, VisitParams } from '@/types/navigation';

function DafView({ params }: { params: VisitParams | undefined }) {
  const stores = useStores();
  const { actionHeight } = useFrame();
  const { settings } = useVisit(params);
  const [tool] = useState(() => createDafTool(stores, settings));
  const [openSheet, setOpenSheet] = useState<'sound' | 'decks' | null>(null);
  const isRunning = useSessionPhase(tool) === 'running';
  const stream = useAudioStream(tool.daf.stream, 'echo');
  const isEchoMuted = useStore(tool.daf, (state) => state.isEchoMuted);
  const isCalibrated = isRouteCalibrated(useCalibration(), useResolvedRoute());
  const level = useVisitSetting(settings, 'dafLevelDb');
  const isPitchOn = useVisitSetting(settings, 'dafPitchSemitones').value !== 0;
  const [questionsOn] = useSetting('questionsOn');
  useQuestionRotation(isRunning && questionsOn);
  const closeSheet = () => setOpenSheet(null);

  return (
    <ScreenContainer glow="middle">
      <TopBar title="DAF">
        <HelpButton topic="daf" />
      </TopBar>
      <ToolLayout
        status={
          <>
            <Row spread>
              <RouteBadge calibrated={isCalibrated} />
              <ElapsedTime session={tool.session} />
            </Row>
            <AudioWarnings problems={stream.problems} offersPacedSpeech />
          </>
        }
        stage={
          <DafStage tool={tool} isRunning={isRunning} onChooseDeck={() => setOpenSheet('decks')} />
        }
        controls={
          <>
            <DelayControl settings={settings} />
            <LevelControl
              {...level}
              trailing={
                <RoundButton
                  label="Sound"
                  icon="options-outline"
                  isActive={isPitchOn}
                  onPress={() => setOpenSheet('sound')}
                />
              }
            />
          </>
        }
        actions={
          <>
            <RoundButton
              label={isEchoMuted ? 'Unmute echo' : 'Mute echo'}
              icon="volume-mute-outline"
              size={actionHeight}
              isActive={isEchoMuted}
              disabled={!isRunning}
              onPress={() => tool.daf.setEchoMuted(!isEchoMuted)}
            />
            <PillButton
              label={isRunning ? 'Stop' : 'Start'}
              icon={isRunning ? 'stop' : 'play'}
              disabled={!isRunning && stream.isBlocked}
              busy={stream.status === 'opening'}
              onPress={isRunning ? () => tool.stop('user') : tool.start}
            />
          </>
        }
      />
      {openSheet === 'sound' && <SoundSheet settings={settings} onClose={closeSheet} />}
      {openSheet === 'decks' && <DeckSheet canTurnOff onClose={closeSheet} />}
    </ScreenContainer>
  );
}

export function DafScreen({ route: { params } }: ScreenProps<'Daf'>) {
  return <DafView key={params?.sessionId} params={params} />;
}
