import { StyleSheet, View } from 'react-native';

import { AppText, GroupLabel, useSurface } from '@/components/ui';
import { ContentRow } from '@/components/unlock/ContentRow';
import { EXERCISES, STAGE_NAMES } from '@/content/catalogue';
import { useLastPractised } from '@/hooks/log/useLastPractised';
import { useUnlocked } from '@/hooks/useStores';
import { isContentAvailable } from '@/lib/access';
import { CORNER } from '@/theme';
import type { BundledExercise, OnsetStage } from '@/types/content';

function ExerciseRow({ exercise }: { exercise: BundledExercise }) {
  const { id, title, trains, order } = exercise;
  const tone = isContentAvailable(exercise, useUnlocked()) ? 'accent' : undefined;
  const surface = useSurface(tone);
  return (
    <ContentRow
      content={exercise}
      destination={['OnsetExercise', { id }]}
      title={title}
      detail={trains}
      lastPractised={useLastPractised('exerciseId', id)}
      testID={`exercise-${order}`}
      leading={
        <View style={[styles.disc, surface]}>
          <AppText variant="action" tone={tone ?? 'soft'} maxFontSizeMultiplier={1.3}>
            {order}
          </AppText>
        </View>
      }
    />
  );
}

export function StageGroup({ stage }: { stage: OnsetStage }) {
  return (
    <>
      <GroupLabel>{STAGE_NAMES[stage]}</GroupLabel>
      {EXERCISES.filter((exercise) => exercise.stage === stage).map((exercise) => (
        <ExerciseRow key={exercise.id} exercise={exercise} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 42,
    height: 42,
    borderRadius: CORNER.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
