import { ExerciseView } from '@/components/onset/ExerciseView';
import { ContentGate } from '@/components/unlock/ContentGate';
import { findExercise } from '@/content/catalogue';
import type { ScreenProps } from '@/types/navigation';

export function OnsetExerciseScreen({ navigation, route }: ScreenProps<'OnsetExercise'>) {
  const leave = () => navigation.popTo('OnsetList');
  return (
    <ContentGate kind="exercise" item={findExercise(route.params.id)}>
      {(exercise) => <ExerciseView key={exercise.id} exercise={exercise} onLeave={leave} />}
    </ContentGate>
  );
}
