import { StyleSheet, View } from 'react-native';

import { AudioWarnings } from '@/components/audio/AudioWarnings';
import { ElapsedTime } from '@/components/practice/ElapsedTime';
import { HelpButton } from '@/components/practice/HelpButton';
import { TitleBlock } from '@/components/practice/TitleBlock';
import { ToolLayout } from '@/components/practice/ToolLayout';
import { ScreenContainer, PillButton, Row, TopBar, AppText } from '@/components/ui';
import { STAGE_NAMES } from '@/content/catalogue';
import { useOnsetExercise } from '@/hooks/tools/useOnsetExercise';
import type { Exercise, OnsetStage } from '@/types/content';

import { RiseMeter } from './RiseMeter';
import { Verdict } from './Verdict';

const PROMPT_SCALES: Partial<Record<OnsetStage, number>> = { phrase: 1.5, sentence: 1.25 };

export function ExerciseView({ exercise, onLeave }: { exercise: Exercise; onLeave(): void }) {
  const { practice, listening, line, meter, promptIndex, outcome, counts, listen, nextPrompt } =
    useOnsetExercise(exercise);
  const { title, order, stage, prompts, coaching } = exercise;

  return (
    <ScreenContainer accent="onset" bloom="middle">
      <TopBar title={title}>
        <HelpButton tool="onset" />
      </TopBar>
      <ToolLayout
        status={
          <>
            <Row spread>
              <AppText variant="caps" tone="soft" style={styles.caption}>
                Exercise {order} · {STAGE_NAMES[stage]}
              </AppText>
              <ElapsedTime practice={practice} />
            </Row>
            <AudioWarnings problems={line.problems} />
          </>
        }
        stage={
          <>
            <View style={styles.prompt}>
              <TitleBlock
                eyebrow={`Prompt ${promptIndex + 1} of ${prompts.length}`}
                title={prompts[promptIndex] ?? ''}
                titleScale={PROMPT_SCALES[stage] ?? 2.1}
                detail={coaching}
              />
            </View>
            <RiseMeter
              levels={meter.levels}
              liveness={meter.liveness}
              attempt={outcome && 'curve' in outcome ? outcome : null}
            />
          </>
        }
        controls={<Verdict listening={listening} outcome={outcome} counts={counts} />}
        actions={
          <>
            <PillButton variant="plain" label="Finish" onPress={onLeave} />
            {line.status === 'closed' ? (
              <PillButton label="Start" icon="mic" disabled={line.blocked} onPress={listen} />
            ) : (
              <PillButton label="Next prompt" icon="arrow-forward" onPress={nextPrompt} />
            )}
          </>
        }
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  caption: { flexShrink: 1 },
  prompt: { flexGrow: 1, justifyContent: 'center' },
});
