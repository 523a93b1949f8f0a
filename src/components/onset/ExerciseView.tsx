import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AudioWarnings } from '@/components/audio/AudioWarnings';
import { ElapsedTime } from '@/components/practice/ElapsedTime';
import { HelpButton } from '@/components/practice/HelpButton';
import { ToolLayout } from '@/components/practice/ToolLayout';
import { AppText, PillButton, Row, ScreenContainer, TopBar } from '@/components/ui';
import { useAudioStream } from '@/hooks/audio/useAudioStream';
import { useSessionPhase } from '@/hooks/practice/useSessionPhase';
import { useStores } from '@/hooks/useStores';
import { createOnsetTool } from '@/stores/tools/onsetTool';
import type { OnsetContent } from '@/types/content';

import { AttemptAdvice } from './AttemptAdvice';
import { CurrentPrompt } from './CurrentPrompt';
import { ExerciseResult } from './ExerciseResult';
import { RiseMeter } from './RiseMeter';
import { Verdict } from './Verdict';

export function ExerciseView({ exercise, onFinish }: { exercise: OnsetContent; onFinish(): void }) {
  const stores = useStores();
  const [tool] = useState(() => createOnsetTool(stores, exercise));
  const isListening = useSessionPhase(tool) === 'running';
  const isComplete = useStore(tool, (state) => state.isComplete);
  const stream = useAudioStream(tool.stream, 'listen');

  const startOnMount = useEffectEvent(() => {
    if (!stream.isBlocked) void tool.start();
  });
  useEffect(() => startOnMount(), []);

  function getMainAction() {
    if (stream.status !== 'closed') {
      return { label: 'Next prompt', icon: 'arrow-forward', onPress: tool.advancePrompt } as const;
    }
    const startAction = { disabled: stream.isBlocked, onPress: tool.start };
    if (isComplete) return { ...startAction, label: 'Go again', icon: 'refresh' } as const;
    return { ...startAction, label: 'Start', icon: 'mic' } as const;
  }

  const attemptSlots = {
    stage: (
      <>
        <CurrentPrompt tool={tool} prompts={exercise.prompts} />
        <RiseMeter tool={tool} />
      </>
    ),
    controls: <AttemptAdvice tool={tool} isVoiced={exercise.stage !== 'breath'} />,
    pinned: <Verdict tool={tool} isListening={isListening} />,
  };
  const resultSlots = { stage: <ExerciseResult tool={tool} exerciseId={exercise.id} /> };

  return (
    <ScreenContainer accent="onset" glow="middle">
      <TopBar title={exercise.title}>
        <HelpButton topic="onset" />
      </TopBar>
      <ToolLayout
        status={
          <>
            <Row spread>
              <AppText
                variant="caps"
                tone="soft"
                maxFontSizeMultiplier={1.4}
                style={styles.caption}
              >
                {exercise.caption}
              </AppText>
              {!isComplete && <ElapsedTime session={tool.session} />}
            </Row>
            <AudioWarnings problems={stream.problems} />
          </>
        }
        {...(isComplete ? resultSlots : attemptSlots)}
        actions={
          <>
            <PillButton variant="plain" label="Finish" dismisses onPress={onFinish} />
            <PillButton {...getMainAction()} />
          </>
        }
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  caption: { flexShrink: 1 },
});
