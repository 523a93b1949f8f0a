import { StyleSheet, View } from 'react-native';

import { GroupLabel, useSurface, AppText } from '@/components/ui';
import { ContentRow } from '@/components/unlock/ContentRow';
import { EXERCISES, STAGE_NAMES } from '@/content/catalogue';
import { useUnlocked } from '@/hooks/useStores';
import { isContentAvailable } from '@/lib/access';
import { CORNER } from '@/theme';
import type { Exercise, OnsetStage } from '@/types/content';

function OrderDisc({ exercise }: { exercise: Exercise }) {
  const tone = isContentAvailable(exercise, useUnlocked()) ? 'accent' : undefined;
  return (
    <View style={[styles.disc, useSurface(tone)]}>
      <AppText variant="action" tone={tone ?? 'soft'} maxFontSizeMultiplier={1.3}>
        {exercise.order}
      </AppText>
    </View>
  );
}

export function StageGroup({ stage }: { stage: OnsetStage }) {
  return (
    <>
      <GroupLabel>{STAGE_NAMES[stage]}</GroupLabel>
      {EXERCISES.filter((exercise) => exercise.stage === stage).map((exercise) => (
        <ContentRow
          key={exercise.id}
          kind="exercise"
          item={exercise}
          title={exercise.title}
          detail={exercise.trains}
          leading={<OrderDisc exercise={exercise} />}
          testID={`exercise-${exercise.order}`}
        />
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
