import { ExerciseView } from '@/components/onset/ExerciseView';
import { ContentGate } from '@/components/unlock/ContentGate';
import { useContent } from '@/hooks/useStores';
import type { ScreenProps } from '@/types/navigation';

export function OnsetExerciseScreen({
  navigation,
  route: { params },
}: ScreenProps<'OnsetExercise'>) {
  const item = useContent((content) => content.findExercise(params.id));
  const isFromList = !item?.ownTextId && !params.sessionId;
  const handleFinish = () => (isFromList ? navigation.popTo('OnsetList') : navigation.goBack());
  return (
    <ContentGate kind="exercise" item={item} destination={['OnsetExercise', params]}>
      {(exercise) => (
        <ExerciseView
          key={`${exercise.id}:${params.sessionId}`}
          exercise={exercise}
          onFinish={handleFinish}
        />
      )}
    </ContentGate>
  );
}
